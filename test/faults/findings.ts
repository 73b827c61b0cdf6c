import { isEqual } from 'es-toolkit'

const SHOWN_LENGTH = 400

export const shown = (value: unknown) => String(JSON.stringify(value)).slice(0, SHOWN_LENGTH)

/** What a run did, and every way in which the server let it down. */
export class Findings {
  readonly counts: Record<string, number> = {}
  readonly violations: string[] = []

  count(event: string, times = 1) {
    this.counts[event] = this.countOf(event) + times
  }

  countOf(event: string) {
    return this.counts[event] ?? 0
  }

  require(holds: boolean, otherwise: string) {
    if (!holds) this.violations.push(otherwise)
  }

  requireSame(subject: string, found: unknown, expected: unknown) {
    this.require(isEqual(found, expected), `${subject}: found ${shown(found)}, expected ${shown(expected)}`)
  }

  /** Each difference is a violation of its own, so that they can be counted. */
  requireSameEntries(subject: string, found: Map<string, unknown>, expected: Map<string, unknown>) {
    for (const id of new Set([...found.keys(), ...expected.keys()]))
      this.requireSame(`${subject} ${id}`, found.get(id), expected.get(id))
  }
}
