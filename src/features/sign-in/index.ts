export { behindSignIn } from './ui/AccountGate'
export type { LockedArea } from './ui/GuestPreview'
export { ConsentStep } from './ui/ConsentStep'
export { SignInForm } from './ui/SignInForm'
