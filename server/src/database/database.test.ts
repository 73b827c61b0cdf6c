import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { inTransaction, copyRows, preparedSql, sqlStateOf } from '.'

let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
  await server.db.execute(sql`create table samples (id int primary key, note text)`)
})
beforeEach(async () => void (await server.db.execute(sql`truncate samples`)))
afterAll(() => server.stop())

const storedRows = async () => (await server.db.execute(sql`select id, note from samples order by id`)).rows
const manyRows = (from: number) => Array.from({ length: 5000 }, (_, index) => [from + index, 'Парацетамол 500 мг'])

describe('COPY', () => {
  it('stores any text and null unchanged', async () => {
    const awkward = fc.string({ unit: fc.constantFrom('\\', '\t', '\n', '\r', 'N', '.', '"', 'ё', '💊') })
    const notes = fc.sample(fc.option(awkward), 500)
    const rows = notes.map((note, id) => [id, note])
    expect(await inTransaction(server.db, tx => copyRows(tx, 'samples (id, note)', [rows]))).toBe(500)
    expect(await storedRows()).toEqual(notes.map((note, id) => ({ id, note })))
  })

  it('counts rows across chunks, and takes an empty source', async () => {
    expect(await inTransaction(server.db, tx => copyRows(tx, 'samples', [manyRows(0), manyRows(5000)]))).toBe(10_000)
    expect(await inTransaction(server.db, tx => copyRows(tx, 'samples', []))).toBe(0)
  })

  it('leaves nothing when its source fails halfway', async () => {
    async function* broken() {
      yield manyRows(0)
      throw new Error('The file ends here')
    }
    await expect(inTransaction(server.db, tx => copyRows(tx, 'samples', broken()))).rejects.toThrow(
      'The file ends here',
    )
    expect(await storedRows()).toEqual([])
  })

  it('leaves nothing when its source fails before the first row', async () => {
    const unreadable = { [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error('No header')) }) }
    await expect(inTransaction(server.db, tx => copyRows(tx, 'samples', unreadable))).rejects.toThrow('No header')
    expect(await storedRows()).toEqual([])
  })

  it('leaves nothing when the database refuses a row', async () => {
    const copying = inTransaction(server.db, tx => copyRows(tx, 'samples', [manyRows(0), manyRows(4999)]))
    expect(await copying.catch(sqlStateOf)).toBe('23505')
    expect(await storedRows()).toEqual([])
  })
})

describe('a prepared statement', () => {
  const countFrom = preparedSql('count_from', sql`select count(*) from samples where id >= ${sql.placeholder('id')}`)

  it('sees the transaction that it runs in', async () => {
    const rolledBack = inTransaction(server.db, async tx => {
      await tx.execute(sql`insert into samples values (1), (2)`)
      expect(await countFrom(tx, { id: 2 })).toEqual([{ count: 1 }])
      throw new Error('Rollback')
    })
    await expect(rolledBack).rejects.toThrow('Rollback')
    expect(await countFrom(server.db, { id: 0 })).toEqual([{ count: 0 }])
  })
})

it('gives bytes as a Buffer', async () => {
  const bytes = Buffer.from([0, 255, 92, 10])
  expect((await server.db.execute(sql`select ${bytes}::bytea as bytes`)).rows).toEqual([{ bytes }])
})
