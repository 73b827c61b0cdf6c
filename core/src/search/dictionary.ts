import { append } from '../lists'
import { byText } from './words'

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

function sharedLength(one: string, other: string, most: number) {
  const limit = Math.min(most, other.length)
  let length = 0
  while (length < limit && one.charCodeAt(length) === other.charCodeAt(length)) length++
  return length
}

/** Sorted keys, walked as a trie: neighbours share the work on their common beginning, and hopeless ones are skipped. */
export class Dictionary<Value> {
  // Apart from their values, since a look-up reads many keys and few values.
  private readonly keys: string[] = []
  private readonly values: Value[] = []
  /** By their first four letters, so that no one sort takes long. */
  private readonly unsorted = new Map<string, { key: string; value: Value }[]>()

  add(key: string, value: Value) {
    append(this.unsorted, key.slice(0, 4), { key, value })
  }

  /** Run it to its end once, after the last `add`. */
  *sort() {
    for (const [, group] of [...this.unsorted].sort(([one], [other]) => byText(one, other))) {
      for (const { key, value } of group.sort((one, other) => byText(one.key, other.key))) {
        this.keys.push(key)
        this.values.push(value)
      }
      yield
    }
    this.unsorted.clear()
  }

  /** Reports every key that is, or begins with, `text` give or take so many edits. */
  lookUp(text: string, edits: number, onMatch: OnMatch<Value>) {
    const { keys, values } = this
    const table = new DistanceTable(text, edits)
    const isNearBy = [table.isNearAt(0)]
    const first = edits > 0 ? 0 : this.endOfRun(0, key => key < text)
    const last = edits > 0 ? keys.length : this.endOfRun(first, key => key.startsWith(text))
    let [walked, depth] = ['', 0]
    const beginsAsWalked = (key: string) => sharedLength(walked, key, depth) === depth

    for (let place = first; place < last;) {
      const key = keys[place] as string
      depth = sharedLength(walked, key, depth)
      walked = key
      let isHopeful = true
      while (isHopeful && depth < key.length) {
        isHopeful = table.extend(key, ++depth)
        isNearBy[depth] = isNearBy[depth - 1] || table.isNearAt(depth)
      }
      const end = isHopeful ? place + 1 : this.endOfRun(place + 1, beginsAsWalked)
      const isWhole = isHopeful && table.isNearAt(depth)
      if (isNearBy[depth]) for (; place < end; place++) onMatch(values[place] as Value, isWhole)
      place = end
    }
  }

  /** The first place from `start` on whose key fails the test. Most runs are short, so the steps start small. */
  private endOfRun(start: number, test: (key: string) => boolean) {
    const { keys } = this
    let [end, step] = [start, 1]
    for (; end + step <= keys.length && test(keys[end + step - 1] as string); step *= 2) end += step
    while (step > 1) {
      step = Math.floor(step / 2)
      if (end + step <= keys.length && test(keys[end + step - 1] as string)) end += step
    }
    return end
  }
}
