export function startReferenceServices() {}
