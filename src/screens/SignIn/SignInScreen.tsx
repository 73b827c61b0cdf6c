import { useEffect, useState } from 'react'
import { ConsentStep, SignInForm } from '@/features/sign-in'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { getUser, isLoginLapsed, needsConsent, useLoginLapsed, useNeedsConsent } from '@/shared/session'

/** Its last step is the consent, where someone who is signed in without one begins. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [former] = useState(getUser)
  const [isProven, setProven] = useState(() => needsConsent() && !isLoginLapsed())
  const [isPutOff, setPutOff] = useState(false)
  const lacksConsent = useNeedsConsent()
  const isLapsed = useLoginLapsed()
  const isDone = isPutOff || (isProven && !lacksConsent)

  useEffect(() => {
    if (!isDone) return
    // Only a renewed login goes back: the screens underneath may hold the former account's records in their forms.
    if (former?.id === getUser()?.id) navigation.goBack()
    else navigate('Home')
  }, [isDone, former, navigation])

  if (isDone) return null
  if (lacksConsent && !isLapsed) return <ConsentStep onPutOff={() => setPutOff(true)} />
  return <SignInForm onSignedIn={() => setProven(true)} />
}
