import { DAY_MS } from '@sklyanka/core'
import { photoForm, smallJpeg } from '../../../test/support/pictures'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { removeUnclaimedPhotos } from '../photos/queries'
import { photos } from '../photos/tables'
import { listRows } from './queries'
import { finishDeletions } from './upkeep'

it('keeps a removed record and a dropped photo for thirty days, and then nothing of them', async () => {
  const server = await startTestServer()
  onTestFinished(server.stop)
  const client = await server.signIn()
  const now = server.clock.now().toISOString()
  await client.put('/cabinet', { items: ['pack', 'kept'].map(id => sampleItem({ id, photoId: 'a' })) })
  await client.put('/schedules', { items: [sampleSchedule()] })
  for (const id of ['pack', 'kept']) await client.post(`/cabinet/${id}/photos`, photoForm('a', await smallJpeg()))
  const cabinet = [
    sampleItem({ photoId: 'a', updatedAt: now, removedAt: now }),
    sampleItem({ id: 'kept', updatedAt: now }),
  ]
  await client.post('/sync', { changes: { cabinet } })

  async function heldAfter(days: number) {
    server.clock.advance(days * DAY_MS)
    await Promise.all([finishDeletions, finishDeletions, removeUnclaimedPhotos].map(job => job(server.context)))
    const rows = await listRows(server.db, client.user.id)
    return {
      photos: await server.db.$count(photos),
      ...Object.fromEntries(rows.map(row => [row.record.id, row.record])),
    }
  }
  expect(await heldAfter(29)).toMatchObject({ photos: 2, pack: { customName: 'Testolin' }, plan: { state: 'active' } })
  const held = await heldAfter(2)
  expect(held).toMatchObject({ photos: 0, kept: { customName: 'Testolin' }, plan: { state: 'ended' } })
  expect(Object.keys(held.pack).sort()).toEqual(['deletedAt', 'id', 'updatedAt'])
})
