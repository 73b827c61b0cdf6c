const MOST_LETTERS = 30
const SHORTEST_TELLING_PART = 4

/** A bit for each place in a name's spelling key where one of its words ends: one small number, as the index holds many. */
export function wordEndsOf(words: readonly string[]): number {
  let [ends, length] = [0, 0]
  for (const word of words) {
    length += word.replace('.', '').length
    if (length < MOST_LETTERS) ends += 2 ** length
  }
  return ends
}

const endsAt = (ends: number, place: number) => place >= MOST_LETTERS || Math.floor(ends / 2 ** place) % 2 === 1

/**
 * For typed words, a test of whether they truly begin a longer name that has the same first letters. "Магне В" does not begin
 * Магневист, and "Омез Д" is not an unfinished Омез ДСР.
 */
export function beginningTestOf(words: readonly string[], isFollowedByDetails: boolean) {
  const places: number[] = []
  for (const word of words) places.unshift((places[0] ?? 0) + word.replace('.', '').length)
  const [end = 0, ...breaks] = places
  const lastLength = end - (breaks[0] ?? 0)
  return (ends: number) => {
    if (!breaks.every(place => endsAt(ends, place))) return false
    if (endsAt(ends, end) || lastLength >= SHORTEST_TELLING_PART) return true
    if (isFollowedByDetails || breaks.length === 0) return !isFollowedByDetails
    return lastLength > 1 && !endsAt(ends, end + 1)
  }
}
