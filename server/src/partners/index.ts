import type { Domain } from '../domain'
import { addPartnerCommands } from './commands'

export { checkedItem, inChunks, readItems } from './feed-items'
export { partnerIdOf, partnerKey } from './keys'

export const partnersDomain: Domain = { commands: addPartnerCommands }
