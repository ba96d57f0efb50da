export function addDocuments() {}
