export function addChat() {}
