import { trigger } from 'react-native-haptic-feedback'

const EFFECTS = { tick: 'impactMedium', scanned: 'notificationSuccess' } as const

/** The library does not vibrate a muted Android phone, and never throws. */
export const playHaptic = (event: keyof typeof EFFECTS) => trigger(EFFECTS[event])
