import { useAddActions } from '@/features/browse-cabinet'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { ActionSheet } from '@/shared/ui'

const FURTHER = [
  { route: 'AsNeeded', icon: 'pill' },
  { route: 'ScheduleEditor', icon: 'calendar-plus' },
  { route: 'PrescriptionEdit', icon: 'file-document-plus-outline' },
] as const

interface CreateSheetProps {
  visible: boolean
  onClose: () => void
}

export function CreateSheet(sheet: CreateSheetProps) {
  const t = useT()
  const further = FURTHER.map(({ route, icon }) => ({
    icon,
    label: t(`home.create.${route}.label`),
    hint: t(`home.create.${route}.hint`),
    onPress: () => navigate(route),
  }))
  return <ActionSheet title={t('home.create.title')} actions={[...useAddActions(), ...further]} {...sheet} />
}
