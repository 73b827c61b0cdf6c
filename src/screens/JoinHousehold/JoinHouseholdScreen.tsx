import { AfterConsent } from '@/entities/household'
import { JoinForm } from '@/features/join-household'

export const JoinHouseholdScreen = () => (
  <AfterConsent>
    <JoinForm />
  </AfterConsent>
)
