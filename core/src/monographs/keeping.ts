import { orderBy, uniq } from 'es-toolkit'
import type { Product } from '../products'

export const MONOGRAPH_LIMITS = { viewed: 50, atHome: 300, characters: 10_000_000 }

/** What the phone knows of a monograph that it has saved. Times are in milliseconds since the epoch. */
export interface SavedMonograph {
  product: Product
  characters: number
  savedAt: number
  viewedAt?: number
}

export const recentlyViewed = (saved: readonly SavedMonograph[]): SavedMonograph[] =>
  orderBy(
    saved.filter(entry => entry.viewedAt !== undefined),
    ['viewedAt'],
    ['desc'],
  )

/** The entries to keep offline: the cabinet's medicines first, then the latest viewed. */
export function monographsToKeep(
  saved: readonly SavedMonograph[],
  idsAtHome: ReadonlySet<string>,
  limits = MONOGRAPH_LIMITS,
) {
  const atHome = saved.filter(({ product }) => idsAtHome.has(product.id)).slice(0, limits.atHome)
  let room = limits.characters
  return uniq([...atHome, ...recentlyViewed(saved).slice(0, limits.viewed)]).filter(
    ({ characters }) => (room -= characters) >= 0,
  )
}
