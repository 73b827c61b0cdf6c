import type { ReactElement } from 'react'
import { useUser } from '@/shared/session'
import { SignInForm } from './SignInForm'

interface AccountGateProps {
  children: ReactElement
}

/** A guest signs in right here, so the screen that they asked for keeps its place and its params. */
export function AccountGate({ children }: AccountGateProps) {
  return useUser() ? children : <SignInForm />
}

/** The `layout` of a route that needs an account. */
export const behindSignIn = ({ children }: AccountGateProps) => <AccountGate>{children}</AccountGate>
