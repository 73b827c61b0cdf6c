import { checkResultSchema, CONSENT_VERSION, HOUR_MS, orderSchema } from '@sklyanka/core'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import records from '../fixtures/records-format-1.json'
import stored from '../fixtures/state-format-1.json'

const lasting = ['@sklyanka/core', 'axios', 'es-toolkit', 'react', 'zod'].map(name => [name, require(name)])

/** Starts the app with no screen, on a phone whose storage and keychain the first release has filled. */
async function launch({ isStorageLocked = false, isKeychainLocked = false } = {}) {
  const phone = { isStorageLocked, isKeychainLocked, keychain: { ...stored.keychain }, serverTime: Date.now() }
  const unless =
    (lock, work) =>
    async (...values) =>
      phone[lock] ? Promise.reject(new Error('Locked')) : work(...values)

  jest.resetModules()
  for (const [name, loaded] of lasting) jest.doMock(name, () => loaded)
  jest.doMock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    getGenericPassword: unless('isKeychainLocked', ({ service }) => phone.keychain[service] ?? false),
    setGenericPassword: unless('isKeychainLocked', (username, password, { service }) => {
      phone.keychain[service] = { username, password }
    }),
  }))
  for (const [name, values] of Object.entries({ ...stored.databases, 'sklyanka-records-user-1': records.storage })) {
    const database = require('@react-native-async-storage/async-storage').createAsyncStorage(name)
    await database.setMany(values)
    database.getMany = unless('isStorageLocked', database.getMany)
  }

  const server = createFakeServer(() => phone.serverTime)
  // A new fake's first login has the stored id and tokens.
  server.accounts.signIn('family@example.com')
  const app = Object.assign(
    {},
    ...['shared/api', 'shared/session', 'entities/verdict/model/known-verdicts'].map(path => require(`@/${path}`)),
  )
  routeThroughFake(app.api, server)
  app.startSession({ account: [{ start: () => void app.api.get('/me').catch(() => {}) }] })
  await new Promise(setImmediate)
  return { phone, app }
}

const recalledPack = { gtin: '4600000000012', batch: 'a 123' }

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}))

describe('what format 1 left on a phone', () => {
  it('keeps the person signed in, and sends what was unsent once they have given their consent', async () => {
    const { app } = await launch()
    const household = (await app.currentAccount()).ownHousehold
    expect([app.getUser().authId, household.syncStatus.unsentCount]).toEqual(['family@example.com', 2])
    expect([await household.syncNow(), (await app.api.get('/me')).data.expiryWarnDays]).toEqual([false, 30])
    await expect(app.api.put('/doses', { items: [] }, app.requestOptionsOf(household))).rejects.toThrow('consent')
    expect((await app.api.get('/checks', { params: recalledPack })).config.headers.Authorization).toBeUndefined()

    await app.giveConsent()
    await household.syncNow()
    expect((await app.api.get('/me')).data.expiryWarnDays).toBe(7)
    expect((await app.api.get('/doses')).data.items).toHaveLength(3)
  })

  it('keeps settings, checks, recalls, notices, orders, the cart and saved texts', async () => {
    const { app } = await launch()
    const { getThemePreference } = require('@/shared/theme')
    const { currentLanguage } = require('@/shared/i18n')
    const { timedNotices, wasPermissionAsked } = require('@/shared/notifications')
    const { cartOf } = require('@/entities/cart/model/cart')
    const { getCity } = require('@/entities/city/model/city')
    const { getSavedMonographs, readSavedMonograph } = require('@/entities/monograph/model/saved')
    const { ordersOf } = require('@/entities/order/model/orders')
    const { awaitsAttention, getChecks } = require('@/entities/pack-check/model/checks')
    const account = await app.currentAccount()

    expect([getThemePreference(), currentLanguage(), getCity()]).toEqual(['dark', 'ru', 'kazan'])
    expect([wasPermissionAsked(), timedNotices()]).toMatchObject([true, [{ screen: 'Orders' }]])
    expect(getChecks(account).map(awaitsAttention)).toEqual([true, true])
    expect(checkResultSchema.parse(getChecks(account)[1].answer).verdict).toBe('recalled')
    expect(app.getItemVerdict(account, recalledPack)).toMatchObject({ verdict: 'recalled', told: 'recalled' })
    expect(orderSchema.parse(ordersOf(account).getState().orders[0]).pickupCode).toBe('123456')
    expect(cartOf(account).getState()).toMatchObject({ lines: [{ qty: 2 }], requestId: 'request-2' })
    expect(account.ownHousehold.state.read('supply')).toEqual({ enoughIds: ['pack'] })
    const [{ product }] = getSavedMonographs(account)
    expect(await readSavedMonograph(account, product.id)).toMatchObject({ monograph: { product } })
  })

  it('is upgraded the same if the app is killed before the old keys are removed', async () => {
    const { openStorage, StateFolder } = require('@/shared/storage')
    const [plain, killed] = ['plain', 'killed'].map(name => openStorage(name))
    for (const disk of [plain, killed]) await disk.setMany(stored.databases['sklyanka-state'])
    jest.spyOn(killed, 'removeMany').mockRejectedValueOnce(new Error('Killed'))
    await expect(StateFolder.open(killed)).rejects.toThrow('Killed')

    const upgraded = async disk => StateFolder.open(disk).then(async () => disk.getMany(await disk.getAllKeys()))
    expect(await upgraded(killed)).toEqual(await upgraded(plain))
    expect(await killed.getAllKeys()).not.toContain('device/checks')
  })
})

it("reports a user's state as unreadable while storage is locked, and opens it at the next try", async () => {
  const { phone, app } = await launch({ isStorageLocked: true })
  await expect(app.currentAccount()).rejects.toThrow('Locked')
  phone.isStorageLocked = false
  const account = await app.currentAccount()
  expect(app.getItemVerdict(account, recalledPack).verdict).toBe('recalled')
})

describe('a locked keychain', () => {
  it('signs nobody out, but offers a sign-in in case it stays so', async () => {
    const { phone, app } = await launch({ isKeychainLocked: true })
    require('@/shared/session/state').useSession.setState({ agreed: { id: 'user-1', consentVersion: CONSENT_VERSION } })
    const household = (await app.currentAccount()).ownHousehold
    await household.syncNow()
    expect([app.isLoginLapsed(), household.syncStatus]).toMatchObject([false, { problem: 'signedOut', unsentCount: 2 }])
    phone.isKeychainLocked = false
    expect(await household.syncNow()).toBe(true)
  })

  it('gets the renewed tokens once it opens', async () => {
    const { phone, app } = await launch()
    Object.assign(phone, { isKeychainLocked: true, serverTime: phone.serverTime + HOUR_MS })
    await app.api.get('/me')
    phone.isKeychainLocked = false
    await app.api.get('/me')
    expect(phone.keychain).not.toEqual(stored.keychain)
  })
})
