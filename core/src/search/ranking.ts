import { type Brand, byPackCount } from './brand'
import type { FitOf } from './details'
import { Dictionary } from './dictionary'
import { type Interpretation, interpretationsOf } from './interpretations'
import { soundKeyOf } from './scripts'
import { wordEndsOf } from './word-ends'
import { isNumber, spellingKeyOf } from './words'

/** What each departure from an exact trade name costs. The cheapest match comes first. */
const COST = {
  otherScript: 1,
  ingredient: 2,
  otherStrength: 2,
  unfinished: 3,
  laterWord: 3,
  details: 4,
  otherName: 4,
  sound: 9,
  edit: 10,
  strayWord: 17,
}
/** A match that costs this much more than the best is left out: in medicine, a look-alike name is a hazard. */
const SPREAD = COST.sound
const ENOUGH_MATCHES = 5
const MOST_CANDIDATES = 40
const MOST_LATER_WORDS = 8

/** Ever looser searches, each for queries of at least `letters`. A stage runs only if those before found too little. */
const STAGES = [
  [{ by: 'spelling', edits: 0, letters: 1 }],
  [
    { by: 'sound', edits: 0, letters: 3 },
    { by: 'spelling', edits: 1, letters: 4 },
  ],
  [
    { by: 'sound', edits: 1, letters: 5 },
    { by: 'spelling', edits: 2, letters: 7 },
  ],
  [{ by: 'sound', edits: 2, letters: 9 }],
] as const
type Try = (typeof STAGES)[number][number]

const costOfTry = ({ by, edits }: Try) => edits * COST.edit + (by === 'sound' ? COST.sound : 0)

interface Term {
  brands: Iterable<Brand>
  cost: number
  wordEnds: number
}

export interface Match {
  brand: Brand
  cost: number
  fitOf?: FitOf
  isWhole: boolean
  /** Something typed had to be corrected or ignored. */
  isApproximate: boolean
}

const byCost = (one: Match, other: Match) => one.cost - other.cost || byPackCount(one.brand, other.brand)

/** The best few of what it is offered, once for each brand. A first letter alone matches thousands. */
class Shortlist {
  readonly matches: Match[] = []

  offer(match: Match) {
    const { matches } = this
    const worst = matches[MOST_CANDIDATES - 1]
    if (worst && byCost(match, worst) > 0) return
    const rival = matches.find(({ brand }) => brand === match.brand)
    if (rival && rival.cost <= match.cost) return
    const leaving = rival ?? worst
    if (leaving) matches.splice(matches.indexOf(leaving), 1)
    let place = matches.length
    for (let before; (before = matches[place - 1]) && byCost(match, before) < 0; place--) matches[place] = before
    matches[place] = match
  }
}

function withDetails(match: Match): Match {
  if (!match.fitOf) return match
  const { strayWords, figureMisses } = match.brand.bestFit(match.fitOf)
  const cost = match.cost + COST.details + Math.min(1, figureMisses) * COST.otherStrength + strayWords * COST.strayWord
  return { ...match, cost, isApproximate: match.isApproximate || strayWords > 0 || figureMisses >= 1 }
}

/** The trade names and ingredients by which brands are found. */
export class NameRanking {
  private readonly dictionaries = { spelling: new Dictionary<Term>(), sound: new Dictionary<Term>() }

  /** A name is found from any of its words on: "Панадол" finds "Детский Панадол". */
  add(words: string[], brands: Iterable<Brand>, { isIngredient = false } = {}) {
    for (const [start, word] of words.slice(0, MOST_LATER_WORDS + 1).entries()) {
      if (start > 0 && (isNumber(word) || word.length < 3)) continue
      const cost = (isIngredient ? COST.ingredient : 0) + (start > 0 ? COST.laterWord : 0)
      const rest = words.slice(start)
      const [key, term] = [spellingKeyOf(rest), { brands, cost, wordEnds: wordEndsOf(rest) }]
      this.dictionaries.spelling.add(key, term)
      this.dictionaries.sound.add(soundKeyOf(key), term)
    }
  }

  *sort() {
    yield* this.dictionaries.spelling.sort()
    yield* this.dictionaries.sound.sort()
  }

  /** Best first. */
  match(query: string): Match[] {
    const interpretations = interpretationsOf(query)
    const shortlist = new Shortlist()
    const worthShowing = () => (shortlist.matches[0]?.cost ?? Infinity) + SPREAD
    // Fitting the details reads all of a name's packs, and one name has thousands.
    const mayCount = ({ brand, cost, fitOf }: Match) =>
      !fitOf || cost + COST.details < (shortlist.matches.find(rival => rival.brand === brand)?.cost ?? worthShowing())
    for (const stage of STAGES) {
      const unbeatable = shortlist.matches.filter(({ cost }) => cost < costOfTry(stage[0]))
      if (unbeatable.length >= ENOUGH_MATCHES || unbeatable.some(({ isWhole }) => isWhole)) break
      for (const attempt of stage)
        for (const interpretation of interpretations)
          if (costOfTry(attempt) < worthShowing())
            for (const match of this.candidates(interpretation, attempt))
              if (mayCount(match)) shortlist.offer(withDetails(match))
    }
    // Approximate matches are hidden once there is an exact one, since they would look exact too.
    const mayGuess = shortlist.matches[0]?.isApproximate
    return shortlist.matches.filter(({ cost, isApproximate }) => cost < worthShowing() && (mayGuess || !isApproximate))
  }

  private candidates({ nameKey, beginsName, fitOf, isAsTyped }: Interpretation, attempt: Try): Match[] {
    const key = attempt.by === 'sound' ? soundKeyOf(nameKey) : nameKey
    // The costly tries are spent on the Cyrillic interpretations, which reach Latin names too by their sound.
    if (key.length < attempt.letters || (costOfTry(attempt) > COST.edit && !/[а-я]/.test(nameKey))) return []
    const shortlist = new Shortlist()
    const isCorrected = costOfTry(attempt) > 0
    const baseCost = costOfTry(attempt) + (isAsTyped ? 0 : COST.otherScript)
    this.dictionaries[attempt.by].lookUp(key, attempt.edits, (term, isWhole) => {
      const isOtherName = !isWhole && !isCorrected && !beginsName(term.wordEnds)
      const isApproximate = isCorrected || isOtherName
      const cost = baseCost + term.cost + (isWhole ? 0 : COST.unfinished) + (isOtherName ? COST.otherName : 0)
      for (const brand of term.brands) shortlist.offer({ brand, cost, fitOf, isWhole, isApproximate })
    })
    return shortlist.matches
  }
}
