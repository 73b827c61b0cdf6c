import { noop } from 'es-toolkit'
import type { Context } from '../context'

/** The operator's side of a command, which may be another process than the one doing the work. */
export interface Terminal {
  /** A line on standard output. */
  print(text: string): void
  /** A line on standard error. */
  warn(text: string): void
  /** A passing status on standard error. Call it as often as you like. */
  progress(text: string): void
  /** Where the operator's relative paths start. */
  cwd: string
  /** Aborted when the operator's process is gone or the server stops. */
  signal: AbortSignal
}

export type Task = (context: Context, terminal: Terminal) => Promise<void>
export type RunTask = (task: Task) => Promise<void>

const ERASE_LINE = '\r\u001b[K'

export function processTerminal(): Terminal {
  const { env, stdout, stderr } = process
  const progressGapMs = stderr.isTTY ? 100 : 2000
  let progressShownAt = -Infinity

  // A reader that has had enough, such as `head`, closes the pipe.
  stdout.on('error', noop)

  const lineWriter = (stream: NodeJS.WriteStream) => (text: string) => {
    if (stderr.isTTY) stderr.write(ERASE_LINE)
    stream.write(`${text}\n`)
  }

  return {
    print: lineWriter(stdout),
    warn: lineWriter(stderr),
    progress(text) {
      if (performance.now() - progressShownAt < progressGapMs) return
      progressShownAt = performance.now()
      stderr.write(stderr.isTTY ? ERASE_LINE + text : `${text}\n`)
    },
    // `npm run server` moves to the checkout's root, away from where the operator typed their paths.
    cwd: (env.npm_lifecycle_event === 'server' && env.INIT_CWD) || process.cwd(),
    // Ending this process rolls its transaction back, so there is nothing to abort.
    signal: new AbortController().signal,
  }
}
