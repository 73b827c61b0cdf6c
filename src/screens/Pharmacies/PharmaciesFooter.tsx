import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Button, IconButton, Row, Stack, useLargeText } from '@/shared/ui'

export type PharmaciesView = 'map' | 'list'

interface PharmaciesFooterProps {
  view: PharmaciesView
  onViewChange: (view: PharmaciesView) => void
}

export function PharmaciesFooter({ view, onViewChange }: PharmaciesFooterProps) {
  const t = useT()
  const navigation = useAppNavigation()
  const other = view === 'map' ? 'list' : 'map'
  const toggle = {
    icon: other === 'map' ? 'map-outline' : 'format-list-bulleted',
    label: t(`pharmacy.views.${other}`),
    onPress: () => onViewChange(other),
  } as const
  return (
    <Row>
      {useLargeText() ? <IconButton variant='tinted' {...toggle} /> : <Button variant='outlined' {...toggle} />}
      <Stack grow>
        <Button label={t('pharmacy.findMedicine')} onPress={() => navigation.navigate('PharmacySearch')} />
      </Stack>
    </Row>
  )
}
