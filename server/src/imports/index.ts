import type { Domain } from '../domain'

export const importsDomain: Domain = {}
