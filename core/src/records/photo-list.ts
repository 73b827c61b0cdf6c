import { maxBy, omitBy, sortBy } from 'es-toolkit'
import { z } from 'zod'
import { recordIdSchema } from './fields'
import type { Values } from './rules'

// Each photo is a group of its own, so that two phones add and remove photos without undoing each other.

const PREFIX = 'photo:'
const isPhoto = (name: string) => name.startsWith(PREFIX)
const idIn = (name: string) => name.slice(PREFIX.length)

/** Photos past a record's limit, which it has when several phones each added some. */
export const extraPhotosSchema = z.array(recordIdSchema).max(50).optional()

export const photoValues = (ids: readonly string[]): Values => Object.fromEntries(ids.map(id => [PREFIX + id, true]))

export function takePhotos(values: Values, stamps: ReadonlyMap<string, number>, limit: number) {
  const stampOf = (name: string) => stamps.get(name) ?? 0
  const added = Object.keys(values).flatMap(name => (isPhoto(name) ? { id: idIn(name), at: stampOf(name) } : []))
  const ids = sortBy(added, ['at']).map(({ id }) => id)
  const lastChanged = maxBy([...stamps.keys()].filter(isPhoto).sort(), stampOf)
  return {
    within: ids.slice(0, limit),
    lastChanged: lastChanged && idIn(lastChanged),
    others: {
      ...omitBy(values, (_, name) => isPhoto(name)),
      extraPhotos: ids.length > limit ? ids.slice(limit) : undefined,
    } as Values,
  }
}
