import { useState } from 'react'
import { SignInForm } from '@/features/sign-in'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { getUser } from '@/shared/session'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [former] = useState(getUser)
  // The screens underneath may hold the former account's records in their forms.
  const handleSignedIn = () => (former && former.id !== getUser()?.id ? navigate('Home') : navigation.goBack())
  return <SignInForm onSignedIn={handleSignedIn} />
}
