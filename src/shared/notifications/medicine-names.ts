import { t } from '../i18n'
import { createPersistedStore } from '../storage'
import type { NotificationText, NotificationWording } from './notifier'

export type MedicineNames = 'shown' | 'hidden'

// Neither platform lets an app keep a notification's text off the lock screen, so the text itself has to change.
const useChoice = createPersistedStore<{ names?: MedicineNames }>('medicine-names', {})

/** Undefined until the person has chosen. */
export const useMedicineNames = () => useChoice(({ names }) => names)
export const chooseMedicineNames = (names: MedicineNames | undefined) => useChoice.save({ names })
export const onMedicineNamesChange = (listener: () => unknown) => useChoice.subscribe(() => listener())

/** The text that the notifier gives the phone. It names no medicine unless the person has asked for names. */
export function visibleText({ title, body, withoutNames }: NotificationWording): NotificationText {
  if (withoutNames === 'same' || useChoice.getState().names === 'shown') return { title, body }
  // A notice stored by the first release has no second wording.
  return withoutNames ?? { title: t('reminders.withoutNames.title'), body: t('reminders.withoutNames.notice') }
}
