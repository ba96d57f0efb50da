// The library frees a connection or track, and lets the process exit, only after a listener has
// heard it close. Naming it there keeps it from being collected while the library's threads use it.

export function releasedOnClose(connection) {
    connection.onStateChange(() => connection);
    return connection;
}

export function trackReleasedOnClose(track) {
    track.onClosed(() => track);
    return track;
}
