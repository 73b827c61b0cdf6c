import { readAddress } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { apiErrorOf } from '@/shared/api'
import { currentLanguage } from '@/shared/i18n'
import { requestSignInCode, signInWithCode } from '@/shared/session'

export type Channel = 'email' | 'phone'

const REFUSALS = [
  'invalid_address',
  'channel_unavailable',
  'delivery_failed',
  'too_many_requests',
  'wrong_code',
] as const
export type SignInProblem = (typeof REFUSALS)[number] | 'unreachable'

const problemOf = (error: unknown): SignInProblem =>
  REFUSALS.find(code => code === apiErrorOf(error)?.code) ?? 'unreachable'

export function useSignIn(onSignedIn?: () => void) {
  const [sent, setSent] = useState<{ address: string; at: number }>()
  const [problem, setProblem] = useState<SignInProblem>()
  const clearProblem = () => setProblem(undefined)
  const reporting = { onMutate: clearProblem, onError: (error: Error) => setProblem(problemOf(error)) }

  const sending = useMutation({
    ...reporting,
    mutationFn: (address: string) => requestSignInCode(address, currentLanguage()),
    onSuccess: (_, address) => setSent({ address, at: Date.now() }),
  })
  const verifying = useMutation({
    ...reporting,
    mutationFn: (code: string) => signInWithCode(sent?.address ?? '', code),
    onSuccess: () => onSignedIn?.(),
  })

  return {
    sent,
    problem,
    clearProblem,
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    sendCode(typed: string) {
      const read = readAddress(typed)
      if (read) sending.mutate(read.address)
      else setProblem('invalid_address')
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
