export type CabinetRoutes = {
  Scanner: { intent?: 'check' | 'add' } | undefined
  CheckResult: { checkId: string }
  RecentChecks: undefined
  Cabinet: { filter?: 'all' | 'expiring' | 'expired' | 'low'; placeId?: string } | undefined
  ItemEdit: { itemId?: string } | undefined
  Places: undefined
}
