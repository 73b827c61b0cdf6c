import {
  clockTimeOfMinute,
  HOUR_MS,
  MINUTE_MS,
  type Offer,
  type OpeningSpan,
  type OpeningWeek,
  type Pharmacy,
  pricePerUnit,
  type Product,
  streetAddress,
  unitCodeOf,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { joinFacts } from '@/entities/dose'
import { weekdayName } from '@/entities/schedule'
import { format, t } from '@/shared/i18n'

/** No finer than a phone knows where it is. */
export function distanceInWords(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10)
  if (rounded < 1000) return t('pharmacy.metres', { number: rounded })
  const kilometres = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000)
  return t('pharmacy.kilometres', { number: format.number(kilometres) })
}

const STATE_CLINIC = /государственн\S+ бюджетн\S+ учреждени\S( здравоохранения)?( города москвы)?/i

/** A clinic's legal form, written out, would fill a label before its own name began. */
export const shortName = ({ name }: Pick<Pharmacy, 'name'>) =>
  name.replace(STATE_CLINIC, (_, ofHealth) => (ofHealth ? 'ГБУЗ' : 'ГБУ'))

/** A house number never starts a line. "2-я" begins a street's name, and may. */
export const bindHouseNumbers = (address: string) => address.replace(/ (?=\d)(?!\d+-[а-я]{1,2} )/g, '\u00a0')

export const shortAddress = ({ address }: Pick<Pharmacy, 'address'>) => bindHouseNumbers(streetAddress(address))

/** Its size and maker, after its trade name if that is not the one shown already. */
export const packInWords = ({ tradeName, packQty, unit, manufacturer }: Product, shownName = tradeName) =>
  joinFacts(tradeName !== shownName && tradeName, format.amount(packQty, unit), manufacturer)

/** "2 packs × 14 ₽". */
export function packsInWords(qty: number, price?: number): string {
  const packs = `${qty}\u00a0${t('orders.cart.packs', { count: qty })}`
  return price === undefined ? packs : `${packs} ×\u00a0${format.money(price)}`
}

export const stockInWords = ({ inStock }: Offer) =>
  inStock === 0 ? t('pharmacy.offer.soldOut') : t('pharmacy.offer.inStock', { number: inStock })

export function unitPriceInWords(packPrice: number, product: Product): string | undefined {
  const price = pricePerUnit(packPrice, product)
  if (price === undefined || !product.unit) return undefined
  const code = unitCodeOf(product.unit)
  return t('pharmacy.offer.perUnit', {
    price: format.money(price),
    unit: code ? t(`pharmacy.per.${code}`) : product.unit,
  })
}

export function freshnessInWords({ updatedAt }: Offer, now: number): string {
  const age = now - Date.parse(updatedAt)
  if (age < 2 * MINUTE_MS) return t('pharmacy.offer.justUpdated')
  if (age < HOUR_MS) return t('pharmacy.offer.minutesOld', { number: Math.floor(age / MINUTE_MS) })
  return t('pharmacy.offer.hoursOld', { number: Math.floor(age / HOUR_MS) })
}

const spanInWords = ({ from, to }: OpeningSpan) =>
  to - from === 24 * 60 ? t('pharmacy.hours.allDay') : `${clockTimeOfMinute(from)}–${clockTimeOfMinute(to)}`

/** A row for each run of days with the same hours. */
export function weekInWords(week: OpeningWeek): { days: string; hours: string }[] {
  const runs: { first: number; last: number; hours: string }[] = []
  week.forEach((spans, index) => {
    const hours = spans.map(spanInWords).join(', ') || t('pharmacy.hours.dayOff')
    const run = runs[runs.length - 1]
    if (run?.hours === hours) run.last = index + 1
    else runs.push({ first: index + 1, last: index + 1, hours })
  })
  const nameOf = (weekday: number) => weekdayName(weekday, 'full')
  return runs.map(({ first, last, hours }) => {
    const days = first === last ? nameOf(first) : `${nameOf(first)} – ${nameOf(last)}`
    return { days: runs.length === 1 ? t('pharmacy.hours.daily') : upperFirst(days), hours }
  })
}
