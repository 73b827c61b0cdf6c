import { readAddress } from '@sklyanka/core'
import { useState } from 'react'
import { getUser } from '@/shared/session'
import { useSignIn } from '../model/useSignIn'
import { AddressStep, type TypedAddresses } from './AddressStep'
import { CodeStep } from './CodeStep'

/** Someone whose login has lapsed finds their address filled in. */
function startingAddresses(): TypedAddresses {
  const known = readAddress(getUser()?.authId ?? '')
  return { channel: known?.kind ?? 'email', email: '', phone: '', ...(known && { [known.kind]: known.address }) }
}

interface SignInFormProps {
  onSignedIn?: () => void
}

export function SignInForm({ onSignedIn }: SignInFormProps) {
  const flow = useSignIn(onSignedIn)
  const [typed, setTyped] = useState(startingAddresses)
  if (flow.sent) return <CodeStep flow={flow} address={flow.sent.address} sentAt={flow.sent.at} />
  return <AddressStep flow={flow} typed={typed} onChange={setTyped} />
}
