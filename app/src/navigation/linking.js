import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { stackScreens, tabs } from './routes/index.js';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives each screen an address: /app/<path> in a browser, employeeworkflow://app/<path> on a phone. */
export const linking = {
    prefixes: ['employeeworkflow://'],
    config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stackScreens) },
    },
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?app\b/, ''), config),
    getPathFromState: (state, config) => `/app${getPathFromState(state, config)}`,
};
