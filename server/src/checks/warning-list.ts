import { type WarningList, WarningListBuilder } from '@sklyanka/core'
import type { Context } from '../context'
import { RawJson } from '../http'
import { inSlices } from '../imports'
import { currentKnowledge, type Knowledge, warningsUnder } from './knowledge'

async function buildList(knowledge: Knowledge) {
  const { catalogue, matcher, withdrawnRows, registryAsOf, version } = knowledge
  const builder = new WarningListBuilder()
  const add = (gtin: string) => builder.add(gtin, warningsUnder(knowledge, gtin))
  await inSlices(withdrawnRows.keys(), add)
  await inSlices(catalogue.all, ({ gtin }) => add(gtin))
  const { letters, barcodes } = builder
  const list: WarningList = { version, registryAsOf, lettersAsOf: matcher.letters.newestDate, letters, barcodes }
  return new RawJson(Buffer.from(JSON.stringify(list)))
}

const lists = new WeakMap<Knowledge, Promise<RawJson>>()

/** Built once for each version, between requests, when a phone first asks for it. */
export async function currentWarningList(context: Context) {
  const knowledge = await currentKnowledge(context)
  const list = lists.get(knowledge) ?? buildList(knowledge)
  lists.set(knowledge, list)
  return list
}
