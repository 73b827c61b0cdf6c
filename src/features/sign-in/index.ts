export { AccountGate } from './ui/AccountGate'
export { SignInForm } from './ui/SignInForm'
