import type { Domain } from '../domain'

export const partnersDomain: Domain = {}
