import { AfterConsent } from '@/entities/household'
import { InviteForm } from '@/features/share-household'
import type { ScreenProps } from '@/shared/navigation'

export const InviteScreen = ({ route }: ScreenProps<'Invite'>) => (
  <AfterConsent>
    <InviteForm personId={route.params?.personId} />
  </AfterConsent>
)
