export function startReminderServices() {}
