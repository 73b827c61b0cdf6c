export type PharmacyRoutes = {
  Pharmacies: undefined
  PharmacySearch: { productId?: string; query?: string } | undefined
}
