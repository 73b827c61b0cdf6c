// The real server as a process of its own, with a clock that is ahead by the milliseconds in the file CLOCK_SHIFT_FILE.
import { readFileSync } from 'node:fs'
import { createLog } from '../../server/src/log'
import { startServer } from '../../server/src/server'
import { readSettings } from '../../server/src/settings'

const settings = readSettings(process.env)
const now = () => new Date(Date.now() + Number(readFileSync(process.env.CLOCK_SHIFT_FILE!, 'utf8')))
await startServer({ settings, log: createLog(settings, process.stdout), now })
