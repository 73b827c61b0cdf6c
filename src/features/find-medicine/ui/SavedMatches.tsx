import { MedicineIndex, type Product } from '@sklyanka/core'
import { useMemo } from 'react'
import { useSavedMonographs } from '@/entities/monograph'
import { useT } from '@/shared/i18n'
import { SavedEntries } from './SavedEntries'

interface SavedMatchesProps {
  query: string
  onOpen: (product: Product) => void
}

/** With no connection, the same search runs over what the phone has saved. */
export function SavedMatches({ query, onOpen }: SavedMatchesProps) {
  const t = useT()
  const saved = useSavedMonographs()
  const index = useMemo(() => MedicineIndex.of(saved.map(entry => entry.product)), [saved])
  const { items, isApproximate } = index.search(query)
  const title = t(isApproximate ? 'reference.start.savedAlike' : 'reference.start.saved')
  return <SavedEntries title={title} products={items} onOpen={onOpen} />
}
