import { fakeAccounts } from './accounts'
import { fakeChecks } from './checks'
import { answer, type FakeRequest, type FakeRoutes } from './frame'
import { fakeHouseholds } from './households'
import { fakeMemberships } from './memberships'
import { fakePharmacies } from './pharmacies'
import { fakePhotos } from './photos'
import { fakePrint } from './print'
import { fakeRecords } from './records'
import { fakeReference } from './reference'

export { routeThroughFake } from './axios-adapter'

/** The API in memory. Each area has a file with its routes, and `test/contract` holds them to the real server's. */
export function createFakeServer(now: () => number = () => Date.now()) {
  const accounts = fakeAccounts(now)
  const checks = fakeChecks()
  const memberships = fakeMemberships(accounts, now)
  const records = fakeRecords(memberships, now, checks.version)
  const areas = {
    accounts,
    records,
    checks,
    print: fakePrint(),
    households: fakeHouseholds(accounts, memberships, records, now),
    photos: fakePhotos(memberships, records),
    reference: fakeReference(checks),
    pharmacies: fakePharmacies(accounts, memberships, records, now),
  }

  const routes: FakeRoutes = Object.assign({}, ...Object.values(areas).map(area => area.routes))
  return { ...areas, memberships, handle: (request: FakeRequest) => answer(routes, request) }
}
export type FakeServer = ReturnType<typeof createFakeServer>
