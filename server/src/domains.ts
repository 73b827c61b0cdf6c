import { createAccountsDomain } from './accounts'
import { careAlertsDomain } from './care-alerts'
import { checksDomain } from './checks'
import type { Domain } from './domain'
import { householdsDomain } from './households/domain'
import type { Route } from './http'
import { createOpenApiRoute } from './http/openapi'
import { importsDomain } from './imports'
import { installationDomain } from './installation'
import { invitationsDomain } from './invitations'
import { liveDomain } from './live'
import { monographsDomain } from './monographs'
import { offersDomain } from './offers'
import { operatorDomain } from './operator'
import { ordersDomain } from './orders'
import { partnersDomain } from './partners'
import { pharmaciesDomain } from './pharmacies'
import { photosDomain } from './photos'
import { printDomain } from './print'
import { productsDomain } from './products'
import { quotasDomain } from './quotas'
import { recordsDomain } from './records'
import { searchDomain } from './search'

const dataDomains = [
  checksDomain,
  recordsDomain,
  productsDomain,
  searchDomain,
  monographsDomain,
  offersDomain,
  pharmaciesDomain,
  ordersDomain,
  // After the orders, which a pharmacy's hand-over also locks before a household.
  householdsDomain,
  invitationsDomain,
  liveDomain,
  careAlertsDomain,
  photosDomain,
  printDomain,
  importsDomain,
  partnersDomain,
]

export const domains: Domain[] = [
  ...dataDomains,
  createAccountsDomain(dataDomains),
  installationDomain,
  operatorDomain,
  quotasDomain,
]

export const allRoutes: Route[] = [
  ...domains.flatMap(domain => domain.routes ?? []),
  createOpenApiRoute(() => allRoutes),
]
export const allPages = domains.flatMap(domain => domain.pages ?? [])
export const allJobs = domains.flatMap(domain => domain.jobs ?? [])
