export interface Entry<Value> {
  key: string
  value: Value
}

/** `isWhole` says that the text is near the whole key, and not only near its beginning. */
type OnMatch<Value> = (value: Value, isWhole: boolean) => void

export const MOST_EDITS = 2
/** A row of the distance table keeps only the cells near its diagonal, with a spare one at each end. */
const ROW_WIDTH = 2 * MOST_EDITS + 3
const DIAGONAL = MOST_EDITS + 1
const FAR = 99

/** The edit distances between a text and the beginnings of a key. Swapping two neighbours is one edit. */
class DistanceTable {
  private readonly cells: Uint8Array

  constructor(
    private readonly text: string,
    private readonly edits: number,
  ) {
    this.cells = new Uint8Array((text.length + edits + 2) * ROW_WIDTH).fill(FAR)
    for (let length = 0; length <= Math.min(edits, text.length); length++) this.cells[DIAGONAL + length] = length
  }

  /** Fills the row of the key's first `depth` letters, and says whether a key that begins so can still be near. */
  extend(key: string, depth: number): boolean {
    const { cells, text, edits } = this
    const letter = key.charCodeAt(depth - 1)
    let least = FAR
    for (let length = Math.max(0, depth - edits); length <= Math.min(text.length, depth + edits); length++) {
      const cell = depth * ROW_WIDTH + DIAGONAL + length - depth
      let distance = Math.min(
        (cells[cell - ROW_WIDTH] ?? FAR) + (length > 0 && text.charCodeAt(length - 1) === letter ? 0 : 1),
        (cells[cell - ROW_WIDTH + 1] ?? FAR) + 1,
        (cells[cell - 1] ?? FAR) + 1,
      )
      if (depth > 1 && length > 1 && text.charCodeAt(length - 2) === letter && text[length - 1] === key[depth - 2])
        distance = Math.min(distance, (cells[cell - 2 * ROW_WIDTH] ?? FAR) + 1)
      cells[cell] = distance
      least = Math.min(least, distance)
    }
    return least <= edits
  }

  /** Whether the whole text is near the key's first `depth` letters. */
  isNearAt(depth: number): boolean {
    const offset = this.text.length - depth
    return Math.abs(offset) <= this.edits && (this.cells[depth * ROW_WIDTH + DIAGONAL + offset] ?? FAR) <= this.edits
  }
}

function sharedLength(one: string, other: string) {
  let length = 0
  while (length < one.length && one[length] === other[length]) length++
  return length
}

/** Sorted keys, walked as a trie: neighbours share the work on their common beginning, and hopeless ones are skipped. */
export class Dictionary<Value> {
  private entries: Entry<Value>[] = []

  add(entries: Entry<Value>[]) {
    this.entries = this.entries.concat(entries).sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
  }

  /** Reports every key that is, or begins with, `text` give or take so many edits. */
  lookUp(text: string, edits: number, onMatch: OnMatch<Value>) {
    const table = new DistanceTable(text, edits)
    const isNearBy = [table.isNearAt(0)]
    let walked = ''
    for (let place = 0; place < this.entries.length;) {
      const { key } = this.at(place)
      let depth = sharedLength(walked, key)
      let isHopeful = true
      while (isHopeful && depth < key.length) {
        isHopeful = table.extend(key, ++depth)
        isNearBy[depth] = isNearBy[depth - 1] || table.isNearAt(depth)
      }
      walked = key.slice(0, depth)
      const end = isHopeful ? place + 1 : this.endOfRun(walked, place)
      const isWhole = isHopeful && table.isNearAt(depth)
      if (isNearBy[depth]) for (; place < end; place++) onMatch(this.at(place).value, isWhole)
      place = end
    }
  }

  private at(place: number) {
    return this.entries[place] as Entry<Value>
  }

  /** The first place after `start` whose key begins otherwise. Most runs are short, so the steps start small. */
  private endOfRun(beginning: string, start: number) {
    const isInRun = (place: number) => place < this.entries.length && this.at(place).key.startsWith(beginning)
    let [last, step] = [start, 1]
    for (; isInRun(last + step); step *= 2) last += step
    for (step /= 2; step >= 1; step /= 2) if (isInRun(last + step)) last += step
    return last + 1
  }
}
