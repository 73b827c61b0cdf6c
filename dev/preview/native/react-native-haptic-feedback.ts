const played: string[] = []
Object.assign(globalThis, { previewHaptics: played })

/** A desktop has nothing to vibrate, so the effects are listed in `previewHaptics`. */
export const trigger = (effect: string) => void played.push(effect)
