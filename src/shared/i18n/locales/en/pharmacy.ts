export const pharmacy = {}
