import { type ReactElement, useState } from 'react'
import { useUser } from '@/shared/session'
import { GuestPreview, type LockedArea } from './GuestPreview'
import { SignInForm } from './SignInForm'

interface AccountGateProps {
  area: LockedArea
  children: ReactElement
}

function GuestSteps({ area }: Pick<AccountGateProps, 'area'>) {
  const [isSigningIn, setIsSigningIn] = useState(false)
  return isSigningIn ? <SignInForm /> : <GuestPreview area={area} onSignIn={() => setIsSigningIn(true)} />
}

/** A guest signs in right here, so the screen that they asked for keeps its place and its params. */
function AccountGate({ area, children }: AccountGateProps) {
  return useUser() ? children : <GuestSteps area={area} />
}

/** The `layout` of a route that needs an account. */
export const behindSignIn =
  (area: LockedArea) =>
  ({ children }: Pick<AccountGateProps, 'children'>) => <AccountGate area={area}>{children}</AccountGate>
