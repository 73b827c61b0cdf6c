export { AccountGate, behindSignIn } from './ui/AccountGate'
export { SignInForm } from './ui/SignInForm'
