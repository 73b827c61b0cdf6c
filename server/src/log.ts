import pino, { type DestinationStream, type Logger } from 'pino'
import type { Settings } from './settings'

/** Messages of database and mail errors quote the values they were given, so only kinds and places are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>
  const trace = error.stack?.replace(error.message, '') ?? ''
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    stack: trace.match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}

export const createLog = (settings: Settings, destination: DestinationStream): Logger =>
  pino({ level: settings.LOG_LEVEL, base: undefined, serializers: { err: describeError } }, destination)

export const bufferedStandardOutput = () => pino.destination({ sync: false, minLength: 8192, periodicFlush: 250 })
