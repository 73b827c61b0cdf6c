import { useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'
import type { SignInProblem } from '../model/useSignIn'

interface ProblemBannerProps {
  problem?: SignInProblem
  onRetry: () => void
}

/** What went wrong beyond the field itself, whose own errors stand under it. */
export function ProblemBanner({ problem, onRetry }: ProblemBannerProps) {
  const t = useT()
  if (!problem || problem === 'invalid_address' || problem === 'wrong_code') return null
  const canRetry = problem === 'unreachable' || problem === 'unavailable' || problem === 'delivery_failed'
  return (
    <AlertCard
      announce
      tone='amber'
      message={t(`account.problems.${problem}`)}
      actions={canRetry ? [{ label: t('common.retry'), onPress: onRetry }] : []}
    />
  )
}
