import { type WarningList, WarningListBuilder } from '@sklyanka/core'
import { chunk, pick, sumBy } from 'es-toolkit'
import { RawJson } from '../http'
import { inSlices } from '../imports'
import { type Knowledge, warningsUnder } from './knowledge'

const ENTRIES_PER_PART = 200

/** Gives what `JSON.stringify` would, a part at a time, so that a long list holds no request up. */
async function writeList({ letters, barcodes, ...head }: WarningList) {
  const parts = [Buffer.from(`${JSON.stringify(head).slice(0, -1)},"letters":[`)]
  const write = (place: number, entries: object) =>
    parts.push(Buffer.from((place > 0 ? ',' : '') + JSON.stringify(entries).slice(1, -1)))
  await inSlices(chunk(letters, ENTRIES_PER_PART).entries(), ([place, some]) => write(place, some))
  parts.push(Buffer.from('],"barcodes":{'))
  await inSlices(chunk(Object.keys(barcodes), ENTRIES_PER_PART).entries(), ([place, gtins]) =>
    write(place, pick(barcodes, gtins)),
  )
  parts.push(Buffer.from('}}'))

  const json = Buffer.allocUnsafe(sumBy(parts, part => part.length))
  let written = 0
  await inSlices(parts, part => (written += part.copy(json, written)))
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
