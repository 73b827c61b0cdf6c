import { compositionKeyOf, type Variant } from '@sklyanka/core'
import { sortBy, uniqBy } from 'es-toolkit'
import { printedBarcode, spaceOutParts } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { packInWords } from '@/entities/pharmacy'
import { describePresentation } from '@/features/find-medicine'
import { format, t } from '@/shared/i18n'

const differIn = (variants: readonly Variant[], fact: (product: Variant['product']) => unknown) =>
  uniqBy(variants, ({ product }) => fact(product)).length > 1

/** Rows that all read differently, with those that can be reserved first. */
export function describeVariants(variants: readonly Variant[]) {
  const ingredientsVary = differIn(variants, ({ inn }) => compositionKeyOf(inn))
  const titled = variants.map(variant => ({ ...variant, title: describePresentation(variant.product) }))
  const rows = sortBy(titled, [({ lowestPrice }) => Number(!lowestPrice)]).map(variant => {
    const { product, packCount, title } = variant
    const alike = titled.filter(other => other.title === title)
    // One suspension is sold by the gram and by the millilitre, and their prices cannot be compared.
    const example =
      differIn(alike, ({ unit }) => unit) &&
      t('pharmacy.search.forExample', { size: format.amount(product.packQty, product.unit) })
    const ingredients = (ingredientsVary || differIn(alike, ({ inn }) => inn)) && spaceOutParts(product.inn)
    return { ...variant, facts: joinFacts(ingredients, packCount === 1 ? packInWords(product) : example) }
  })

  // Ampoules of unknown volume are never merged, so each barcode in stock needs a row that names it.
  const twinsOf = (row: (typeof rows)[number]) =>
    rows.filter(({ title, facts }) => title === row.title && facts === row.facts)
  const shown = rows.filter(row => row.lowestPrice || twinsOf(row)[0] === row)
  return shown.map(row => ({
    ...row,
    hint: joinFacts(
      row.lowestPrice
        ? t('pharmacy.search.from', { price: format.money(row.lowestPrice) })
        : t('pharmacy.offer.soldOut'),
      row.facts,
      !!row.lowestPrice && twinsOf(row).length > 1 && printedBarcode(row.product),
    ),
  }))
}
