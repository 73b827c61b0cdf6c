import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import type { SheetAction } from '@/shared/ui'

/** The two ways to add a medicine: by scanning it, and by hand. */
export function useAddActions(placeId?: string): [SheetAction, SheetAction] {
  const t = useT()
  const navigation = useAppNavigation()
  return [
    {
      icon: 'barcode-scan',
      label: t('cabinet.add.scan'),
      hint: t('cabinet.add.scanHint'),
      onPress: () => navigation.navigate('Scanner', { intent: 'add', placeId }),
    },
    {
      icon: 'pencil-outline',
      label: t('cabinet.add.manual'),
      hint: t('cabinet.add.manualHint'),
      onPress: () => navigation.navigate('ItemEdit', { placeId }),
    },
  ]
}
