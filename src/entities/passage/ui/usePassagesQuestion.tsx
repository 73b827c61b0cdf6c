import { type InstructionComparison, type MedicineFacts, medicinesOfPerson } from '@sklyanka/core'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Button, Disclaimer, Sheet } from '@/shared/ui'
import { loadComparison } from '../model/comparison'
import { PassageList } from './PassageList'

/** `ask` shows in `sheet` any passages about this medicine and the person's others, and says whether to go on saving. */
export function usePassagesQuestion() {
  const t = useT()
  const household = useHousehold()
  const [asked, setAsked] = useState<{ comparison: InstructionComparison; answer: (goesOn: boolean) => void }>()

  async function ask(medicine: MedicineFacts, personId: string | undefined) {
    const others = medicinesOfPerson(household.getDoseSources(), personId, household.moment())
    const comparison = await loadComparison(household.account, others, medicine)
    if (!comparison?.passages.length) return true
    Keyboard.dismiss()
    const goesOn = await new Promise<boolean>(answer => setAsked({ comparison, answer }))
    setAsked(undefined)
    return goesOn
  }

  const sheet = asked && (
    <Sheet visible title={t('reference.passages.title')} onClose={() => asked.answer(false)}>
      <PassageList comparison={asked.comparison} />
      <Disclaimer />
      <Button label={t('common.save')} onPress={() => asked.answer(true)} />
      <Button variant='text' label={t('common.discard.keep')} onPress={() => asked.answer(false)} />
    </Sheet>
  )
  return { ask, sheet }
}
