export type OrderRoutes = {
  /** Makes sure that the cart holds these packs. `pharmacyId` says where to take them from. */
  Cart: { add?: { productId: string; packs: number; pharmacyId?: string }[] } | undefined
  Orders: undefined
}
