import { CommandError } from '../command-error'

const MAX_SKIPPED_ROWS = 100_000
const MAX_WARNINGS = 200
const LINES_SHOWN = 5

/** The whole file is refused, and nothing changes. */
export class UnreadableFile extends CommandError {}

/** Thrown while a row is read, to skip it. The message is the cause that the operator sees. */
export class BadRow extends Error {}

export class ImportReport {
  read = 0
  stored = 0
  readonly skipped: { line: number; reason: string }[] = []
  /** Set by a dry run of a kind that bears on verdicts. */
  verdictChanges?: number
  private readonly notices = new Map<string, { lines: number[]; count: number }>()

  skip(line: number, reason: string) {
    const [first] = this.skipped
    if (first && this.skipped.length >= MAX_SKIPPED_ROWS)
      throw new UnreadableFile(
        `More than ${MAX_SKIPPED_ROWS} rows are bad. The first is line ${first.line}: ${first.reason}`,
      )
    this.skipped.push({ line, reason })
  }

  /** A message given for many lines is reported once. */
  warn(message: string, line?: number) {
    const key =
      this.notices.size < MAX_WARNINGS || this.notices.has(message) ? message : 'Further warnings are left out'
    const notice = this.notices.get(key) ?? { lines: [], count: 0 }
    this.notices.set(key, notice)
    if (line !== undefined && ++notice.count <= LINES_SHOWN) notice.lines.push(line)
  }

  get warnings(): string[] {
    return [...this.notices].map(([message, { lines, count }]) => {
      const others = count > lines.length ? ` and ${count - lines.length} more` : ''
      return count === 0 ? message : `${message} (${count === 1 ? 'line' : 'lines'} ${lines.join(', ')}${others})`
    })
  }

  toJSON() {
    const { read, stored, warnings, verdictChanges } = this
    return { read, stored, skipped: this.skipped.toSorted((a, b) => a.line - b.line), warnings, verdictChanges }
  }
}
