export function addSigning() {}
