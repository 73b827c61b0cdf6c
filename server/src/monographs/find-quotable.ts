import {
  activeIngredientsOf,
  compositionKeyOf,
  coversInteractions,
  likelyRoutesOf,
  type Product,
  type QuotableQuery,
  type QuotableText,
  quotableTextOf,
  type QuotableTexts,
} from '@sklyanka/core'
import { and, arrayOverlaps, desc, eq, inArray, type SQL } from 'drizzle-orm'
import { compact, maxBy } from 'es-toolkit'
import type { Context } from '../context'
import { currentCatalogue } from '../products'
import { currentIndex } from '../search'
import { findOwnTexts } from './find-texts'
import { summaries } from './tables'

/** The newest summary of each composition among those that fit. */
async function selectTexts({ db }: Context, fits: SQL | undefined, owner?: Product) {
  const { composition, subjects, sourceUpdatedAt, quotable } = summaries
  const rows = await db
    .selectDistinctOn([composition], { composition, subjects, sourceUpdatedAt, sections: quotable })
    .from(summaries)
    .where(fits)
    .orderBy(composition, desc(sourceUpdatedAt), summaries.id)
  return new Map(
    rows.map(({ composition: key, subjects: [subject], ...text }): [string, QuotableText] => [
      key,
      { ...text, name: subject?.name ?? owner?.tradeName ?? '', form: subject?.form ?? '', isOwn: !!owner },
    ]),
  )
}

async function ownTextOf(context: Context, product: Product) {
  const { summaryId, imported } = await findOwnTexts(context, product)
  const summarised = summaryId ? (await selectTexts(context, eq(summaries.id, summaryId), product)).values() : []
  const texts = [...quotableTextOf(product, imported), ...summarised]
  return maxBy(texts.filter(coversInteractions), text => Date.parse(text.sourceUpdatedAt)) ?? texts[0]
}

/** A medicine's own instruction; or else a summary of the same ingredients and route; or else one for each ingredient. */
export async function findQuotableTexts(context: Context, query: QuotableQuery): Promise<QuotableTexts> {
  const product = query.productId ? (await currentCatalogue(context)).withId(query.productId) : undefined
  const { form, formName } = product ?? query
  const name = product?.tradeName ?? query.name ?? ''
  const inn = product?.inn || query.inn || (await currentIndex(context)).ingredientsOf(name, form) || ''
  const own = product && (await ownTextOf(context, product))
  if (own && coversInteractions(own)) return { inn, items: [own], isComplete: true }

  // A medicine typed with no clear form is nearly always swallowed. A wrong guess shows, as a quotation names its form.
  const isUntold = !formName && (!form || form === 'other' || form === 'liquid')
  const routes = isUntold ? ['swallowed'] : likelyRoutesOf(formName, form)
  const [whole, parts] = [compositionKeyOf(inn || name), activeIngredientsOf({ inn, name }).map(({ key }) => key)]
  const borrowed =
    routes.length > 0
      ? await selectTexts(
          context,
          and(inArray(summaries.composition, compact([whole, ...parts])), arrayOverlaps(summaries.routes, routes)),
        )
      : new Map<string, QuotableText>()
  const texts = (borrowed.has(whole) ? [whole] : parts).map(key => borrowed.get(key))
  return {
    inn,
    items: compact([own, ...texts]),
    isComplete: !!whole && texts.every(text => text && coversInteractions(text)),
  }
}
