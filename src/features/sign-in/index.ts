export { behindSignIn } from './ui/AccountGate'
export type { LockedArea } from './ui/GuestPreview'
export { SignInForm } from './ui/SignInForm'
