import { fakeAccounts } from './accounts'
import { fakeChecks } from './checks'
import { answer, type FakeRequest, type FakeRoutes } from './frame'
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
  const records = fakeRecords(accounts, now, checks.version)
  const areas = {
    accounts,
    records,
    checks,
    print: fakePrint(),
    photos: fakePhotos(accounts, records),
    reference: fakeReference(checks),
    pharmacies: fakePharmacies(accounts, records, now),
  }

  const routes: FakeRoutes = Object.assign({}, ...Object.values(areas).map(area => area.routes))
  return { ...areas, handle: (request: FakeRequest) => answer(routes, request) }
}
export type FakeServer = ReturnType<typeof createFakeServer>
