/** A place in one user's changes. The epoch changes when the server is restored from a backup. */
export interface SyncPosition {
  epoch: string
  revision: number
}

/** Asks for everything, tombstones included. */
export const FIRST_CURSOR = '0'
export const CURSOR_PATTERN = /^(\d{1,15})(?:\.([\w-]{1,64}))?$/

export const toCursor = ({ epoch, revision }: SyncPosition): string =>
  revision === 0 ? FIRST_CURSOR : `${revision}.${epoch}`

/** A cursor from before a restore says nothing about the revisions of `currentEpoch`, so there it is the beginning. */
export function revisionAtCursor(cursor: string, currentEpoch?: string): number {
  const [, revision = 0, epoch] = CURSOR_PATTERN.exec(cursor) ?? []
  return epoch && currentEpoch && epoch !== currentEpoch ? 0 : Number(revision)
}
