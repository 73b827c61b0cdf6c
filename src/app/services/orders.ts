export function startOrderServices() {}
