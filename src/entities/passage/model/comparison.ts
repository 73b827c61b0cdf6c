import {
  compareInstructions,
  type InstructionComparison,
  isSameMedicine,
  itemName,
  type MedicineFacts,
} from '@sklyanka/core'
import { compact, uniqWith } from 'es-toolkit'
import type { Account } from '@/shared/session'
import { loadQuotableTexts } from './saved-texts'

/** What these medicines' instructions say of each other, or only of `focus` and it of them. Null if there is no pair. */
export async function loadComparison(
  account: Account,
  others: MedicineFacts[],
  focus?: MedicineFacts,
): Promise<InstructionComparison | null> {
  const medicines = uniqWith(compact([focus, ...others]), isSameMedicine)
  if (medicines.length < 2) return null
  const texts = await loadQuotableTexts(account, medicines)
  const compared = medicines.map((medicine, place) => ({
    name: itemName(medicine),
    inn: medicine.inn,
    texts: texts[place],
  }))
  return compareInstructions(compared, focus && compared[0])
}
