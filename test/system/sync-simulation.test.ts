import { RECORD_KINDS } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { startFakeServer } from '../simulation/fake-server'
import { runHistories } from '../simulation/history'

const FAULTS = [
  'clock change',
  'disk full',
  'dropped reply',
  'failure status',
  'killed after writing',
  'killed before writing',
  'late request',
  'repeated write',
  'server restore',
]

it('brings three phones to agree with what people did, through every kind of fault', async () => {
  const tally = await runHistories(range(120), startFakeServer)
  expect(Object.keys(tally).sort()).toEqual([...FAULTS, ...RECORD_KINDS, 'deletion'].sort())
})
