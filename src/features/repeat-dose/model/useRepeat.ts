import { type Dose, packsOfLink, personKeyOf } from '@sklyanka/core'
import { orderBy } from 'es-toolkit'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useRecords, useStock } from '@/shared/records'

/** Opens the as-needed form on the same person and medicine. Undefined where the dose cannot be repeated. */
export function useRepeat(dose: Dose | undefined) {
  const [items, stock, canEdit] = [useRecords('cabinet'), useStock(), useCanEdit()]
  if (!dose || dose.scheduleId || !canEdit) return undefined
  const { itemId = '', name = '', strength } = dose
  const packs = packsOfLink({ itemId, name, strength }, items)
  const [pack] = orderBy(packs, [({ id }) => !!stock.get(id), ({ id }) => id === itemId], ['desc', 'desc'])
  return pack && (() => navigate('AsNeeded', { itemId: pack.id, personId: personKeyOf(dose) }))
}
