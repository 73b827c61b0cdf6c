export type OrderRoutes = {
  Cart: { add?: { productId: string; packs: number }[] } | undefined
  Orders: undefined
  Purchases: undefined
}
