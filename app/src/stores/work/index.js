export function addWork() {}
