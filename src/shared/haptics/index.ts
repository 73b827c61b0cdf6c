import { trigger } from 'react-native-haptic-feedback'

const EFFECTS = { tick: 'impactMedium', scanned: 'notificationSuccess' } as const

/** The library keeps a muted Android phone still, and never throws. */
export const playHaptic = (event: keyof typeof EFFECTS) => trigger(EFFECTS[event])
