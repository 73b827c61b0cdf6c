import { faceOf, itemName, sortCabinet, withdrawalOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useMemo } from 'react'
import { useFormat, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { SelectField, type SelectFieldProps } from '@/shared/ui'
import { describeStrength } from '../model/describe'
import { useItemStates } from '../model/useItemStates'

/** Picks one of the cabinet's items by its id. */
export function ItemField(props: Omit<SelectFieldProps<string>, 'options'>) {
  const t = useT()
  const format = useFormat()
  const itemStates = useItemStates()
  const places = useRecords('places')

  const options = useMemo(
    () =>
      sortCabinet(itemStates, 'name').map(({ item, remaining, lastDay, expiry, known, placeId }) => {
        const withdrawal = withdrawalOf(known)
        const useBy = lastDay && t('cabinet.card.until', { day: format.day(lastDay, 'dd.MM.yyyy') })
        const facts = [
          withdrawal && t(`recall.verdicts.${withdrawal}`),
          format.amount(remaining, item.unit),
          expiry === 'expired' ? t('cabinet.card.expired') : useBy,
          places.find(place => place.id === placeId)?.name,
        ]
        return {
          value: item.id,
          label: compact([itemName(item), describeStrength(item)]).join(' '),
          hint: compact(facts).join(' · '),
          face: faceOf(item),
        }
      }),
    [format, places, itemStates, t],
  )

  return <SelectField options={options} {...props} />
}
