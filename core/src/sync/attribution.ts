import { uniqBy } from 'es-toolkit'
import { type Dose, MAX_OTHER_INTAKES } from '../records'
import { isSameRecord, stampAfter } from './merge'

// Who answered a dose. The server alone says so. A client echoes `actedBy` to show which intake it had seen.

export const withoutAttribution = <Fields extends object>(record: Fields): Fields => {
  const { actedBy, alsoTaken, ...rest } = record as Partial<Dose>
  return rest as Fields
}

/** Each member's own mark on a taken dose. More than one means that it may have been given twice. */
export function intakesOf(dose: Omit<Dose, 'updatedAt'> | undefined): NonNullable<Dose['alsoTaken']> {
  if (dose?.status !== 'taken') return []
  const { actedBy, takenAt, actedAt, dueAt, alsoTaken = [] } = dose
  return actedBy ? [{ by: actedBy, at: takenAt ?? actedAt ?? dueAt }, ...alsoTaken] : alsoTaken
}

const isAnswer = ({ status, actedAt }: Dose) => status === 'taken' || status === 'skipped' || !!actedAt

/** A member skips a dose without having heard that another gave it. */
function skipsUnseenIntake(stored: Dose, sent: Dose, senderId: string) {
  const givers = intakesOf(stored).map(({ by }) => by)
  return sent.status === 'skipped' && !sent.actedBy && givers.some(giver => giver !== senderId)
}

/** `winner` is whichever of the stored and the sent version the merge chose. */
export function attributeDose(winner: Dose, stored: Dose | undefined, sent: Dose, senderId: string): Dose {
  // The medicine was given, and a dose shown as skipped invites a second one. The stamp beats the skip on every phone.
  if (stored && skipsUnseenIntake(stored, sent, senderId))
    return stored.updatedAt > sent.updatedAt ? stored : { ...stored, updatedAt: stampAfter(sent.updatedAt) }

  const bare = withoutAttribution(sent)
  const known = sent.status === 'taken' ? intakesOf(stored) : []
  const isSeparateMark = !sent.actedBy && known.length > 0
  // After a restore every phone sends every dose again, and the first need not be the giver's.
  if (stored && !isSeparateMark && isSameRecord(withoutAttribution(stored), bare))
    return sent.actedBy === senderId && !stored.alsoTaken ? { ...stored, actedBy: senderId } : stored

  const actedBy = known.find(({ by }) => by === sent.actedBy)?.by ?? senderId
  const attributed = isAnswer(sent) ? { ...bare, actedBy } : bare
  const kept = winner === stored ? stored : attributed
  if (stored?.status !== 'taken' || sent.status !== 'taken') return kept
  if (known.length === 0) return { ...kept, actedBy }
  const others = uniqBy([...known, ...intakesOf(attributed)], ({ by }) => by).filter(({ by }) => by !== kept.actedBy)
  return others.length > 0 ? { ...kept, alsoTaken: others.slice(0, MAX_OTHER_INTAKES) } : kept
}

/** Undefined if the dose does not name this member. */
export function withoutMember(dose: Dose, userId: string): Dose | undefined {
  const { actedBy, alsoTaken = [] } = dose
  const others = alsoTaken.filter(({ by }) => by !== userId)
  if (actedBy !== userId && others.length === alsoTaken.length) return undefined
  return {
    ...withoutAttribution(dose),
    ...(actedBy !== userId && { actedBy }),
    ...(others.length > 0 && { alsoTaken: others }),
  }
}
