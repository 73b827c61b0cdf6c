import { range } from 'es-toolkit'
import { runMembersHistory } from '../simulation/members'
import { describeContract } from './backends'

const EVENTS = [
  ...['joining', 'leaving', 'removal', 'deletion of owner', 'deletion of editor', 'dose given twice'],
  ...['deletion of a former member', 'write of viewer', 'write of a former member', 'dropped reply', 'repeated write'],
]

describeContract('simulated histories of several accounts', backend => {
  it('end with every member holding what the server does, and the stock right', async () => {
    const tally = {}
    for (const seed of range(backend.fake ? 40 : 3))
      await runMembersHistory(seed, backend, tally).catch(cause => {
        throw new Error(`The history with seed ${seed} failed`, { cause })
      })
    expect(Object.keys(tally)).toEqual(expect.arrayContaining(backend.fake ? EVENTS : ['joining', 'write of editor']))
  })
})
