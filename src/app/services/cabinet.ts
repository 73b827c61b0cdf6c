export function startCabinetServices() {}
