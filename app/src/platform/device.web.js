const system = navigator.userAgentData?.platform || navigator.platform;

export const device = {
    name: `Web browser (${system})`,
    platform: 'web',
    defaultServerUrl: location.origin,
    now: () => Date.now(),
    /** A page may talk only to the server that it came from, so each server brings its own. */
    handOverTo(serverUrl) {
        if (serverUrl === location.origin) return false;
        location.assign(`${serverUrl}/app/`);
        return true;
    },
};
