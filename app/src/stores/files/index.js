export function addFiles() {}
