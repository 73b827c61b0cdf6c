import { askForCheck } from '@/features/check-pack'
import { PackEntryForm } from '@/features/scan-pack'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { useAccount } from '@/shared/session'

export function PackEntryScreen({ navigation, route }: ScreenProps<'PackEntry'>) {
  const account = useAccount()
  const canEdit = useCanEdit()
  const { code, placeId } = route.params
  return (
    <PackEntryForm
      code={code}
      onCheck={async pack => navigation.replace('CheckResult', { checkId: await askForCheck(account, pack), placeId })}
      onAddUnchecked={canEdit ? pack => navigation.navigate('ItemEdit', { pack, placeId }) : undefined}
    />
  )
}
