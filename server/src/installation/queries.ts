import { randomBytes } from 'node:crypto'
import { invariant } from 'es-toolkit'
import type { Database } from '../database'
import { installation } from './tables'

const randomHex = (bytes: number) => randomBytes(bytes).toString('hex')
const newEpoch = () => randomHex(6)

async function readInstallation(db: Database) {
  const [row] = await db.select().from(installation)
  invariant(row, 'The installation row is made at start')
  return row
}

/** The first process to start on a database generates the secret. */
export async function loadSecret(db: Database) {
  await db
    .insert(installation)
    .values({ secret: randomHex(32), epoch: newEpoch() })
    .onConflictDoNothing()
  return Buffer.from((await readInstallation(db)).secret, 'hex')
}

export const readEpoch = async (db: Database) => (await readInstallation(db)).epoch

export async function renewEpoch(db: Database) {
  await db.update(installation).set({ epoch: newEpoch() })
}
