import { metresBetween, type NearbyPharmacy, type Pharmacy } from '@sklyanka/core'
import { PharmacySheet } from '@/entities/pharmacy'
import { useT } from '@/shared/i18n'
import { MenuRow } from '@/shared/ui'

/** Pins this close cover each other at every zoom, so the sheet leads to the hidden ones. */
const SAME_SPOT_METRES = 10

interface ChosenPharmacySheetProps extends NearbyPharmacy {
  others: readonly Pharmacy[]
  onChoose: (id: string) => void
  /** Absent while the map is showing. */
  onShowOnMap?: () => void
  onClose: () => void
}

export function ChosenPharmacySheet({ others, onChoose, onShowOnMap, ...sheet }: ChosenPharmacySheetProps) {
  const t = useT()
  const { pharmacy } = sheet
  return (
    <PharmacySheet {...sheet}>
      {onShowOnMap ? (
        <MenuRow icon='map-outline' title={t('pharmacy.sheet.showOnMap')} ruled={false} onPress={onShowOnMap} />
      ) : (
        others
          .filter(other => other.id !== pharmacy.id && metresBetween(pharmacy, other) <= SAME_SPOT_METRES)
          .map(({ id, name }) => (
            <MenuRow
              key={id}
              icon='store-plus-outline'
              title={name}
              hint={t('pharmacy.sheet.alsoHere')}
              ruled={false}
              onPress={() => onChoose(id)}
            />
          ))
      )}
    </PharmacySheet>
  )
}
