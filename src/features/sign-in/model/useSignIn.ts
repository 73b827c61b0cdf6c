import { readAddress } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { apiErrorOf } from '@/shared/api'
import { currentLanguage, t } from '@/shared/i18n'
import { newId } from '@/shared/records'
import { getUser, requestSignInCode, signInWithCode } from '@/shared/session'
import { confirm } from '@/shared/ui'

export type Channel = 'email' | 'phone'

const REFUSALS = [
  'invalid_address',
  'channel_unavailable',
  'country_not_served',
  'delivery_failed',
  'sms_limit_reached',
  'unavailable',
  'too_many_requests',
  'wrong_code',
] as const
export type SignInProblem = (typeof REFUSALS)[number] | 'no_such_address' | 'unreachable'

function problemOf(error: unknown): SignInProblem {
  const refusal = apiErrorOf(error)
  if (refusal?.status === 422) return 'no_such_address'
  return REFUSALS.find(code => code === refusal?.code) ?? 'unreachable'
}

interface SentCode {
  address: string
  at: number
  unconfirmed?: boolean
  /** Lets this phone, and no other, send the code again if the reply is lost. */
  requestId: string
}

/** Someone asked to sign in again may think that their number and their e-mail address open the same account. */
async function agreesToUse(address: string) {
  const former = getUser()?.authId
  if (!former || former === address) return true
  return confirm({
    title: t('account.another.question'),
    message: t('account.another.consequence', { address: former }),
    confirmLabel: t('account.another.confirm'),
    destructive: true,
  })
}

export function useSignIn(onSignedIn?: () => void) {
  const [sent, setSent] = useState<SentCode>()
  const [problem, setProblem] = useState<SignInProblem>()
  const clearProblem = () => setProblem(undefined)
  const reporting = { onMutate: clearProblem, onError: (error: Error) => setProblem(problemOf(error)) }

  const sending = useMutation({
    ...reporting,
    mutationFn: (address: string) => requestSignInCode(address, currentLanguage()),
    onSuccess: ({ unconfirmed }, address) => setSent({ address, unconfirmed, at: Date.now(), requestId: newId() }),
  })
  const verifying = useMutation({
    ...reporting,
    mutationFn: (code: string) => signInWithCode(sent?.address ?? '', code, sent?.requestId),
    onSuccess: () => onSignedIn?.(),
  })

  return {
    sent,
    problem,
    clearProblem,
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    async sendCode(typed: string) {
      const address = readAddress(typed)?.address
      if (!address) setProblem('invalid_address')
      else if (address === sending.variables || (await agreesToUse(address))) sending.mutate(address)
    },
    verify(code: string) {
      if (!verifying.isPending) verifying.mutate(code)
    },
    changeAddress() {
      clearProblem()
      setSent(undefined)
    },
  }
}
export type SignInFlow = ReturnType<typeof useSignIn>
