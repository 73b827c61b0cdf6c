export { InviteScreen } from './InviteScreen'
