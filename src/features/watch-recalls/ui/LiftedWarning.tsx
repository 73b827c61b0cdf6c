import { type CabinetItem, itemName } from '@sklyanka/core'
import { changeItemVerdict, useItemVerdict, wordNews } from '@/entities/verdict'
import { useAccount } from '@/shared/session'
import { AlertCard, trySaving } from '@/shared/ui'

interface LiftedWarningProps {
  item: CabinetItem
}

export function LiftedWarning({ item }: LiftedWarningProps) {
  const account = useAccount()
  if (!useItemVerdict(item)?.lifted) return null
  const { title, body } = wordNews('lifted', itemName(item), item.batch)
  const handleDismiss = () =>
    trySaving(() => changeItemVerdict(account, item, known => ({ ...known, lifted: undefined })))
  return <AlertCard tone='green' title={title} message={body} onDismiss={handleDismiss} />
}
