import { useState } from 'react'
import { SignInForm } from '@/features/sign-in'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { getUser } from '@/shared/session'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [former] = useState(getUser)
  // Only a renewed login goes back: the screens underneath may hold the former account's records in their forms.
  const handleSignedIn = () => (former?.id === getUser()?.id ? navigation.goBack() : navigate('Home'))
  return <SignInForm onSignedIn={handleSignedIn} />
}
