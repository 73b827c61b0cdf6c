import { startPostgres } from '../../dev/postgres'
import { type RunSize, runUnderLoad } from './mixed-load'

/** Two servers on one PostgreSQL. By turns a server is killed and the database crashes. */
export async function runPostgresFaults(size: RunSize) {
  const cluster = await startPostgres()
  return runUnderLoad({
    ...size,
    settings: { DATABASE_URL: cluster.url },
    servers: 2,
    async strike(faultIndex, { findings, replaceServer }) {
      const crashesDatabase = faultIndex % 2 === 0
      await (crashesDatabase ? cluster.restart('immediate') : replaceServer())
      findings.count(crashesDatabase ? 'database crashes' : 'servers killed')
    },
  }).finally(cluster.remove)
}
