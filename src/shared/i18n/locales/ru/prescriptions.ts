export const prescriptions = {}
