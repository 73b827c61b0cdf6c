import { SignInForm } from '@/features/sign-in'
import type { ScreenProps } from '@/shared/navigation'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return <SignInForm onSignedIn={navigation.goBack} />
}
