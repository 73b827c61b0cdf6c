import { confirmationsOf, verdictOnPack, warningOf, type WatchedPack } from '@sklyanka/core'
import { omit } from 'es-toolkit'
import { type Household, newId, type RecordChange } from '@/shared/records'
import { changeItemVerdict } from './known-verdicts'

/** The person says whether letters are about a pack that the catalogue lacks. Undefined takes a reply back. */
export async function replyToLetters(
  household: Household,
  pack: WatchedPack,
  questionIds: string[],
  isTheirs?: boolean,
) {
  const { account } = household
  const acknowledgements = household.getRecords('acknowledgements')
  const former = questionIds.flatMap(id => confirmationsOf(id, acknowledgements))
  const kept = acknowledgements.filter(entry => !former.includes(entry))

  // What they have just said needs no notification, so it counts as told.
  await changeItemVerdict(account, pack, known => {
    const replied = {
      ...known,
      replies: { ...known.replies, ...Object.fromEntries(questionIds.map(id => [id, isTheirs])) },
    }
    return { ...replied, told: former.length > 0 ? known.told : warningOf(verdictOnPack(replied, pack, kept)) }
  })
  if (account.isGuest || !household.canEdit) return

  const changes: RecordChange[] = isTheirs
    ? questionIds.map(id => ({ kind: 'acknowledgements', save: { id: `${id}_${newId()}` } }))
    : former.map(({ id }) => ({ kind: 'acknowledgements', delete: id }))
  if (changes.length > 0) await household.commitChanges(changes)
  // A "yes" is now kept only in the household's record, so that another phone can take it back too.
  if (isTheirs)
    await changeItemVerdict(account, pack, known => ({ ...known, replies: omit(known.replies ?? {}, questionIds) }))
}
