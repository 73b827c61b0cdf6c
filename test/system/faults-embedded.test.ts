import { runEmbeddedFaults } from '../faults/embedded-faults'
import { runOversize } from '../faults/oversize'

describe('on the embedded database', () => {
  it('the server reopens whole after kills during writes and during an import', async () => {
    expect((await runEmbeddedFaults({ faults: 2 })).violations).toEqual([])
  })

  it('oversize bodies, photos and files are refused early, under a memory cap', async () => {
    expect((await runOversize({ atOnce: 1 })).violations).toEqual([])
  })
})
