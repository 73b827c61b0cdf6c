export function startSyncServices() {}
