import type { CabinetFilter, PackCode, Product } from '@sklyanka/core'

/** The cabinet that a scanned pack is offered to. */
type ForPlace = { placeId?: string }

export type CabinetRoutes = {
  Scanner: ({ intent?: 'check' | 'add' } & ForPlace) | undefined
  /** Asks for the batch of a scanned `code`; without one, for the barcode too. */
  PackEntry: { code?: PackCode } & ForPlace
  CheckResult: { checkId: string } & ForPlace
  RecentChecks: undefined
  Cabinet: ({ filter?: CabinetFilter; query?: string } & ForPlace) | undefined
  /** `pack` prefills a new item. */
  ItemEdit: ({ itemId?: string; pack?: PackCode & { product?: Product } } & ForPlace) | undefined
  Places: undefined
}
