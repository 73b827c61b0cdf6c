import { dosageCoversUsage, type Monograph } from '@sklyanka/core'
import { printedBarcode } from '@/entities/cabinet-item'
import { useFormat, useT } from '@/shared/i18n'
import { Card, KeyValueRow, Stack } from '@/shared/ui'
import type { Destination } from './ChapterText'
import { SectionText } from './SectionText'

export const MONOGRAPH_TABS = ['instructions', 'composition', 'dosage', 'contraindications', 'maker'] as const
export type MonographTab = (typeof MONOGRAPH_TABS)[number]

interface TabContentProps {
  tab: MonographTab
  monograph: Monograph
  destination?: Destination
}

export function TabContent({ tab, monograph: { product, sections }, destination }: TabContentProps) {
  const t = useT()
  const format = useFormat()
  const notStated = t('reference.entry.notStated')

  if (tab === 'maker')
    return (
      <Card>
        <KeyValueRow label={t('reference.entry.manufacturer')} value={product.manufacturer || notStated} />
        <KeyValueRow label={t('reference.entry.country')} value={product.country || notStated} />
        <KeyValueRow label={t('reference.entry.pack')} value={format.amount(product.packQty, product.unit)} />
        <KeyValueRow label={t('reference.entry.regNumber')} value={product.regNumber} />
        <KeyValueRow label={t('reference.entry.barcode')} value={printedBarcode(product)} />
      </Card>
    )
  if (tab !== 'dosage' || sections.length === 0 || dosageCoversUsage(sections))
    return <SectionText kind={tab} sections={sections} destination={destination} />
  return (
    <Stack gap='lg'>
      <SectionText titled kind='dosage' sections={sections} destination={destination} />
      <SectionText titled kind='usage' sections={sections} destination={destination} />
    </Stack>
  )
}
