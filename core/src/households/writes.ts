import { partition } from 'es-toolkit'
import { type CheckedWrite, isListed, type KindedRecord } from '../sync'
import type { Member } from './schema'

function refusing(write: CheckedWrite, isRefused: (sent: KindedRecord) => boolean, reason: string, message: string) {
  const [refused, records] = partition(write.records, isRefused)
  const refusals = refused.map(({ kind, record }) => ({ kind, id: record.id, reason, message }))
  return { ...write, records, refused: [...write.refused, ...refusals] }
}

export const asViewersWrite = (write: CheckedWrite): CheckedWrite =>
  refusing(write, () => true, 'read_only', 'A viewer cannot change records')

const isDeletedPerson = ({ kind, record }: KindedRecord) => kind === 'people' && !isListed(record)

export const deletesAPerson = ({ records }: CheckedWrite): boolean => records.some(isDeletedPerson)

/** `members` are needed only if the write `deletesAPerson`. */
export function asMembersWrite(
  write: CheckedWrite,
  senderId: string,
  members: readonly Pick<Member, 'personId'>[],
): CheckedWrite {
  const isMember = (sent: KindedRecord) => isDeletedPerson(sent) && members.some(one => one.personId === sent.record.id)
  return refusing({ ...write, senderId }, isMember, 'is_member', 'This person has a login. Remove the member first')
}
