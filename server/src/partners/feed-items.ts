import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import type { z } from 'zod'
import { BadRow, type ImportReport } from '../imports'

const ROWS_PER_CHUNK = 100
const ITEMS_READ_PER_CHUNK = 25
const PROBLEMS_SHOWN = 3

/** Gives a long list in slices, and lets other requests be served between them. */
export async function* inChunks<Items extends { length: number; slice(from: number, to: number): Items }>(
  items: Items,
  size = ROWS_PER_CHUNK,
) {
  for (let from = 0; from < items.length; from += size) {
    await afterPendingRequests()
    yield items.slice(from, from + size)
  }
}

/** `readTable` for the items of a JSON feed, whose lines count from 1. */
export async function* readItems<Value>(
  items: unknown[],
  read: (item: unknown, line: number) => Value,
  report: ImportReport,
) {
  for await (const slice of inChunks(items, ITEMS_READ_PER_CHUNK)) {
    yield slice.flatMap(item => {
      try {
        return [read(item, ++report.read)]
      } catch (error) {
        if (!(error instanceof BadRow)) throw error
        report.skip(report.read, error.message)
        return []
      }
    })
  }
}

export function checkedItem<Value>(schema: z.ZodType<Value>, item: unknown): Value {
  const { data, error } = schema.safeParse(item)
  if (!error) return data
  const problems = error.issues
    .slice(0, PROBLEMS_SHOWN)
    .map(({ path, message }) => `${path.join('.') || 'item'}: ${message}`)
  throw new BadRow(problems.join('; '))
}
