export const shopping = {}
