import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { stackScreens, tabs } from './routes/index.js';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives each screen an address: /app/<path> in a browser, employeeworkflow://app/<path> on a phone. */
export const linking = {
    prefixes: ['employeeworkflow://'],
    config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stackScreens) },
    },
    getStateFromPath(path, config) {
        const state = getStateFromPath(path.replace(/^\/?app\b/, ''), config);
        // The address bar would show the route's own path, which lacks /app.
        if (state) delete findFocusedRoute(state).path;
        return state;
    },
    getPathFromState: (state, config) => `/app${getPathFromState(state, config)}`,
};
