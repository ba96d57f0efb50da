/**
 * When a queued write was really made, by the server's clock. Only the time that passed on the
 * device is trusted, which cancels a device clock that is steadily wrong.
 */
export function madeAtOf({ deviceTime, deviceNow }, serverNow = Date.now()) {
    if (!deviceTime) return new Date(serverNow).toISOString();
    const waited = (deviceNow ? Date.parse(deviceNow) : serverNow) - Date.parse(deviceTime);
    return new Date(Math.max(0, serverNow - Math.max(0, waited))).toISOString();
}
