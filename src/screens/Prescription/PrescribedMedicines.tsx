import { type MedicineLink, packsOfLink } from '@sklyanka/core'
import { DoseFace, doseTitle } from '@/entities/dose'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useRecords, useStock } from '@/shared/records'
import { CompactRow, RowGroup, Text } from '@/shared/ui'

export function PrescribedMedicines({ medicines }: { medicines: readonly MedicineLink[] }) {
  const t = useT()
  const format = useFormat()
  const [items, stock] = [useRecords('cabinet'), useStock()]
  return (
    <RowGroup title={t('prescriptions.medicines.title')}>
      {medicines.map(medicine => {
        const packs = packsOfLink(medicine, items).filter(({ id }) => stock.get(id))
        const amount = packs.map(({ id, unit }) => format.amount(stock.get(id) ?? 0, unit)).join(' + ')
        return (
          <CompactRow
            key={medicine.itemId}
            leading={<DoseFace dose={{ ...medicine, itemId: packs[0]?.id ?? medicine.itemId }} />}
            title={doseTitle(medicine)}
            onPress={() =>
              packs[0]
                ? navigate('ItemEdit', { itemId: packs[0].id })
                : navigate('PharmacySearch', { query: medicine.name })
            }
          >
            <Text variant='small' tone='secondary'>
              {amount ? t('prescriptions.medicines.atHome', { amount }) : t('safety.shortage.find')}
            </Text>
          </CompactRow>
        )
      })}
    </RowGroup>
  )
}
