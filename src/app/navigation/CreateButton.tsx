import { useAddActions } from '@/features/browse-cabinet'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { ActionSheet, IconButton, useSheet } from '@/shared/ui'

const FURTHER = [
  { route: 'AsNeeded', icon: 'pill' },
  { route: 'ReadingEdit', icon: 'thermometer' },
  { route: 'ScheduleEditor', icon: 'calendar-plus' },
  { route: 'QuickSetUp', icon: 'clipboard-plus-outline' },
  { route: 'PrescriptionEdit', icon: 'file-document-plus-outline' },
] as const

interface CreateButtonProps {
  /** The cabinet on show, which a new medicine is offered to. */
  placeId: string | undefined
}

export function CreateButton({ placeId }: CreateButtonProps) {
  const t = useT()
  const sheet = useSheet()
  const addActions = useAddActions(placeId)
  const further = FURTHER.map(({ route, icon }) => ({
    icon,
    label: t(`home.create.${route}.label`),
    hint: t(`home.create.${route}.hint`),
    onPress: () => navigate(route),
  }))
  return (
    <>
      <IconButton variant='filled' size={48} icon='plus' label={t('home.create.title')} onPress={sheet.open} />
      <ActionSheet title={t('home.create.title')} actions={[...addActions, ...further]} {...sheet.props} />
    </>
  )
}
