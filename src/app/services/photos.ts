export function startPhotoServices() {}
