/** A place in one household's changes of one kind. The epoch changes when the server is restored from a backup. */
export interface Cursor {
  epoch?: string
  revision: number
}

/** Asks for everything, tombstones included. */
export const FIRST_CURSOR = '0'
export const CURSOR_PATTERN = /^(\d{1,15})(?:\.([\w-]{1,64}))?$/

export const toCursor = ({ epoch, revision }: Required<Cursor>): string =>
  revision === 0 ? FIRST_CURSOR : `${revision}.${epoch}`

export function readCursor(cursor: string): Cursor {
  const [, revision = 0, epoch] = CURSOR_PATTERN.exec(cursor) ?? []
  return { epoch, revision: Number(revision) }
}
