import { askForCheck } from '@/features/check-pack'
import { PackEntryForm } from '@/features/scan-pack'
import type { ScreenProps } from '@/shared/navigation'

export function PackEntryScreen({ navigation, route }: ScreenProps<'PackEntry'>) {
  const { code, placeId } = route.params
  return (
    <PackEntryForm
      code={code}
      onCheck={async pack => navigation.replace('CheckResult', { checkId: await askForCheck(pack), placeId })}
      onAddUnchecked={pack => navigation.navigate('ItemEdit', { pack, placeId })}
    />
  )
}
