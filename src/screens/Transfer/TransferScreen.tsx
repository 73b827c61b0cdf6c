import { ExportCard, ImportCard } from '@/features/transfer-data'
import { Screen } from '@/shared/ui'

export function TransferScreen() {
  return (
    <Screen>
      <ExportCard />
      <ImportCard />
    </Screen>
  )
}
