export function addNotifications() {}
