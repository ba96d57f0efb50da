export function addCalls() {}
