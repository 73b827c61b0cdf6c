export type ReferenceRoutes = {
  Reference: { query?: string } | undefined
  Monograph: { productId: string }
  Purchases: undefined
}
