import { RECORD_KINDS, RECORD_SCHEMAS, rulesOf } from '@sklyanka/core'
import { difference, range } from 'es-toolkit'
import { startFakeServer } from '../simulation/fake-server'
import { runHistories } from '../simulation/history'
import { knownFieldsOf } from '../simulation/subjects'

/** A value typed in a stale editor; a schedule ended by a phone that lacked it; a pack opened in two units. */
const ONCE_FAILING = [2564, 3244, 6534]

const EVENTS = [
  'clock change',
  'deletion for good',
  'disk full',
  'dropped reply',
  'failure status',
  'form left open',
  'killed after writing',
  'killed before writing',
  'late request',
  'repeated write',
  'server clock step',
  'server restore',
  'unannounced restore',
]

const NEVER_STORED = ['schedules.steps', 'schedules.endTime']

const fieldsOf = (kind: keyof typeof RECORD_SCHEMAS) => Object.keys(RECORD_SCHEMAS[kind].shape)

it.each(RECORD_KINDS)('judges every field of %s', kind => {
  expect(difference(fieldsOf(kind), knownFieldsOf(kind))).toEqual([])
})

it('brings three phones to agree with what people typed in every field, through every kind of fault', async () => {
  const fields = RECORD_KINDS.flatMap(kind =>
    fieldsOf(kind).flatMap(field => (field === 'stamps' && !rulesOf(kind).groups ? [] : `${kind}.${field}`)),
  )
  const tally = await runHistories([...range(140), ...ONCE_FAILING], startFakeServer)
  // The last takes two accounts, which the simulation of members has.
  expect(difference([...EVENTS, ...fields], Object.keys(tally))).toEqual([...NEVER_STORED, 'doses.alsoTaken'])
})
