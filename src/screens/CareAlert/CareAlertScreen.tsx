import { CareAlertForm } from '@/features/watch-person'
import type { ScreenProps } from '@/shared/navigation'

export const CareAlertScreen = ({ route }: ScreenProps<'CareAlert'>) => (
  <CareAlertForm personId={route.params.personId} />
)
