import { askForCheck } from '@/features/check-pack'
import { PackEntryForm } from '@/features/scan-pack'
import type { ScreenProps } from '@/shared/navigation'
import { useAccount } from '@/shared/session'

export function PackEntryScreen({ navigation, route }: ScreenProps<'PackEntry'>) {
  const account = useAccount()
  const { placeId } = route.params
  return (
    <PackEntryForm
      onCheck={async pack => navigation.replace('CheckResult', { checkId: await askForCheck(account, pack), placeId })}
    />
  )
}
