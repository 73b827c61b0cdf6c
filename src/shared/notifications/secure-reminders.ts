import { createSignal } from '../events'

const requested = createSignal()

/** Resolves once the reminders follow the records far enough that killing the app loses none. */
export const secureReminders = () => requested.emit()

/** For the reminder service, which does the arming. */
export const onSecureRequest = requested.listen
