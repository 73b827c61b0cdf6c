import { ExportCard, ImportCard } from '@/features/transfer-data'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { FactLine, Screen } from '@/shared/ui'

export function TransferScreen() {
  const t = useT()
  const { me } = useHousehold()
  // A file's records with no person are the importer's, and would become the founder's.
  const canImport = useCanEdit() && !me
  return (
    <Screen>
      <ExportCard />
      {canImport ? <ImportCard /> : <FactLine icon='information-outline' text={t('sharing.importElsewhere')} />}
    </Screen>
  )
}
