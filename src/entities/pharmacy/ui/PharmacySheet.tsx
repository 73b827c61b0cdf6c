import { MOSCOW_ZONE, type Pharmacy, readOpeningHours, readPharmacyPhones } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { Linking, Platform } from 'react-native'
import { useMoment } from '@/shared/clock'
import { t as translate, useT } from '@/shared/i18n'
import { Divider, KeyValueRow, MenuRow, Sheet, showToast, Stack, Text, Touchable, useSheet } from '@/shared/ui'
import { bindHouseNumbers, weekInWords } from '../model/wording'
import { HoursAndDistance, PharmacyLabel } from './PharmacyLabel'

const openLink = (url: string) =>
  Linking.openURL(url).catch(() => showToast(translate('pharmacy.sheet.noApp'), { kind: 'error' }))

/** For the phone's own maps app. It names the pharmacy's position, never the person's. */
const directionsTo = ({ lat, lon }: Pharmacy) =>
  Platform.OS === 'ios' ? `maps:?daddr=${lat},${lon}` : `geo:${lat},${lon}?q=${lat},${lon}`

interface PharmacyProps {
  pharmacy: Pharmacy
  metres?: number
}

function WeekHours({ pharmacy: { hours } }: PharmacyProps) {
  const t = useT()
  const { zone } = useMoment()
  const week = readOpeningHours(hours)
  return (
    <Stack gap='xs'>
      <Text variant='strong'>{t(zone === MOSCOW_ZONE ? 'pharmacy.hours.title' : 'pharmacy.hours.inMoscow')}</Text>
      {week ? (
        weekInWords(week).map(row => <KeyValueRow key={row.days} label={row.days} value={row.hours} />)
      ) : (
        <Text>{hours}</Text>
      )}
    </Stack>
  )
}

interface PharmacySheetProps extends PharmacyProps {
  onClose: () => void
  /** What brought the person here, such as an offer. */
  lead?: ReactNode
  children?: ReactNode
}

/** Open for as long as it is mounted. */
export function PharmacySheet({ pharmacy, metres, onClose, lead, children }: PharmacySheetProps) {
  const t = useT()
  return (
    <Sheet visible title={pharmacy.name} onClose={onClose}>
      <Stack gap='sm'>
        <Text selectable>{bindHouseNumbers(pharmacy.address)}</Text>
        <HoursAndDistance pharmacy={pharmacy} metres={metres} />
      </Stack>
      {lead}
      {pharmacy.hours ? <WeekHours pharmacy={pharmacy} /> : null}
      <Divider />
      <Stack gap='none'>
        {readPharmacyPhones(pharmacy.phone).map(({ label, dial }) => (
          <MenuRow
            key={label}
            icon='phone-outline'
            tone={dial ? 'green' : 'grey'}
            title={label}
            hint={t(dial ? 'pharmacy.sheet.call' : 'pharmacy.sheet.incompletePhone')}
            ruled={false}
            onPress={dial ? () => openLink(`tel:${dial}`) : undefined}
          />
        ))}
        <MenuRow
          icon='directions'
          title={t('pharmacy.sheet.directions')}
          hint={t('pharmacy.sheet.inMaps')}
          ruled={false}
          onPress={() => openLink(directionsTo(pharmacy))}
        />
        {children}
      </Stack>
    </Sheet>
  )
}

/** A pharmacy's label, which opens its sheet. */
export function PharmacyLink({ brief, ...props }: PharmacyProps & { brief?: boolean }) {
  const sheet = useSheet()
  return (
    <>
      <Touchable onPress={sheet.open}>
        <PharmacyLabel brief={brief} {...props} />
      </Touchable>
      {sheet.props.visible && <PharmacySheet {...props} onClose={sheet.close} />}
    </>
  )
}
