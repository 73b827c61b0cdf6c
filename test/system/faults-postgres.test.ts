import { findPostgresBinaries, startPostgres } from '../../dev/postgres'
import { runBadRequests } from '../faults/bad-requests'
import { runPostgresFaults } from '../faults/postgres-faults'

describe.skipIf(!findPostgresBinaries())('on PostgreSQL', () => {
  it('two servers lose and double nothing through a database crash and a kill', async () => {
    const { violations, counts } = await runPostgresFaults({ faults: 2 })
    expect(violations).toEqual([])
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining(['database crashes', 'servers killed', 'orders', 'photos']),
    )
  })

  it('every route refuses bad requests without failing, and answers as the OpenAPI document says', async () => {
    const cluster = await startPostgres({ fsync: 'off' })
    onTestFinished(cluster.remove)
    expect((await runBadRequests({ DATABASE_URL: cluster.url }, 500, 1)).violations).toEqual([])
  })
})
