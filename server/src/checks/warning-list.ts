import { type WarningList, WarningListBuilder } from '@sklyanka/core'
import { chunk, pick } from 'es-toolkit'
import { RawJson } from '../http'
import { inSlices } from '../imports'
import { type Knowledge, warningsUnder } from './knowledge'

const ENTRIES_PER_PART = 200

/** What `JSON.stringify` would give, in parts, so that a long list holds no request up. */
function* jsonPartsOf({ letters, barcodes, ...head }: WarningList) {
  const inside = (entries: object, place: number) => (place > 0 ? ',' : '') + JSON.stringify(entries).slice(1, -1)
  yield `${JSON.stringify(head).slice(0, -1)},"letters":[`
  for (const [place, some] of chunk(letters, ENTRIES_PER_PART).entries()) yield inside(some, place)
  yield '],"barcodes":{'
  for (const [place, gtins] of chunk(Object.keys(barcodes), ENTRIES_PER_PART).entries())
    yield inside(pick(barcodes, gtins), place)
  yield '}}'
}

/** The parts are made twice, since keeping them would double the memory. */
async function writeList(list: WarningList) {
  let [length, written] = [0, 0]
  await inSlices(jsonPartsOf(list), part => (length += Buffer.byteLength(part)))
  const json = Buffer.alloc(length)
  await inSlices(jsonPartsOf(list), part => (written += json.write(part, written)))
  return new RawJson(json)
}

async function buildList(knowledge: Knowledge) {
  const { catalogue, matcher, withdrawnRows, registryAsOf, version } = knowledge
  const builder = new WarningListBuilder()
  const add = (gtin: string) => builder.add(gtin, warningsUnder(knowledge, gtin))
  await inSlices(withdrawnRows.keys(), add)
  await inSlices(catalogue.all, ({ gtin }) => add(gtin))
  const { letters, barcodes } = builder
  return writeList({ version, registryAsOf, lettersAsOf: matcher.letters.newestDate, letters, barcodes })
}

const lists = new WeakMap<Knowledge, Promise<RawJson>>()

/** Built once for each version, between requests, when a phone first asks for it. */
export function warningListOf(knowledge: Knowledge) {
  const list = lists.get(knowledge) ?? buildList(knowledge)
  lists.set(knowledge, list)
  return list
}
