import fc from 'fast-check'
import { type CheckResult, type Verdict, verdictSchema, warningOf, withdrawalOf } from '../verdicts'
import { hasStaleSources, headlineOf, type KnownVerdict, learnVerdict, packKey, verdictNews } from '.'

const answerOf = (verdict: Verdict): CheckResult => ({ gtin: '', batch: '', verdict, products: [], cautions: [] })

function follow(verdicts: Verdict[]) {
  let known: KnownVerdict | undefined
  const news = verdicts.flatMap(verdict => {
    const learnt = learnVerdict(known, answerOf(verdict), '2027-01-07T09:00:00.000Z')
    known = { ...learnt, told: warningOf(learnt) }
    return verdictNews(learnt) ?? []
  })
  return { news, known }
}

it('tells of a suspension, its lifting and a later recall once each', () => {
  const { news, known } = follow([
    'approved',
    'suspended',
    'suspended',
    'not_found',
    'approved',
    'recalled',
    'recalled',
  ])
  expect(news).toEqual(['suspended', 'lifted', 'recalled'])
  expect(known?.lifted).toBeUndefined()
})

it('keeps the news of a lifting through later checks', () => {
  expect(follow(['suspended', 'approved', 'approved']).known?.lifted).toBe('suspended')
})

it('keeps a warning when the answer to an earlier question comes late', () => {
  const { known } = follow(['recalled'])
  expect(learnVerdict(known, answerOf('approved'), '2027-01-07T08:59:59.000Z')).toBe(known)
})

it('has exactly one piece of news for each change of withdrawal', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...verdictSchema.options)), verdicts => {
      const states = verdicts.map(verdict => withdrawalOf({ verdict }))
      const changes = states.filter((state, index) => state !== states[index - 1])
      expect(follow(verdicts).news).toEqual(changes.map(state => state ?? 'lifted'))
    }),
  )
})

it('takes two spellings of a pack for one', () => {
  expect(packKey({ gtin: '4600000000015', batch: 'ав 12' })).toBe(packKey({ gtin: '04600000000015', batch: 'AB12' }))
})

it('says that no recall was found only of a known medicine whose letters were searched', () => {
  const clear = { ...answerOf('not_found'), gtin: '1', products: [{}], lettersAsOf: '2027-01-01' }
  const changes = [
    {},
    { lettersAsOf: undefined },
    { listsOtherBatches: true },
    { products: [] },
    { verdict: 'approved', cautions: [{ kind: 'counterfeit' }] },
  ]
  expect(changes.map(change => headlineOf({ ...clear, ...change }))).toEqual([
    'no_recall',
    'not_found',
    'not_found',
    'not_found',
    'counterfeit',
  ])
})

it('warns of old or absent data, unless the batch is known to be withdrawn', () => {
  const isStale = (verdict: Verdict, registryAsOf?: string, lettersAsOf?: string) =>
    hasStaleSources({ ...answerOf(verdict), registryAsOf, lettersAsOf }, '2027-01-31')
  expect(isStale('approved', '2027-01-01')).toBe(false)
  expect(isStale('approved', '2027-01-30', '2026-12-31')).toBe(true)
  expect(isStale('not_found')).toBe(true)
  expect(isStale('recalled', '2020-01-01')).toBe(false)
})
