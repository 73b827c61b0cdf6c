import type { DoseDraft } from '@sklyanka/core'

export const STATE_TONES = { pending: 'grey', due: 'green', taken: 'green', skipped: 'grey', missed: 'red' } as const
export type DoseState = keyof typeof STATE_TONES

/** A pending dose is due once its time has come. */
export const doseStateOf = ({ status, dueAt }: DoseDraft, now: number): DoseState =>
  status === 'pending' && Date.parse(dueAt) <= now ? 'due' : status
