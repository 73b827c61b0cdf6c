import type { QueryClient } from '@tanstack/react-query'
import { type AxiosRequestConfig, isAxiosError } from 'axios'
import { union, without } from 'es-toolkit'
import { api } from '../api'
import { logFailure, runAll } from '../events'
import { perOwner, type Service, type Stop } from '../lifetime'
import { phoneTimeZone } from '../locale'
import { Household, type HouseholdService, phoneReportOf, type Transport } from '../records'
import { openStorage, type StateFolder, type StateStore } from '../storage'
import { needsConsent } from './consent'
import { exchangeSettings } from './profile'
import { isLoginLapsed } from './state'

export interface AccountService extends Service<Account> {
  /** Clears what the next person would otherwise see, such as notifications. Runs when a signed-in account closes. */
  leave?(): unknown
}

export interface Services {
  account: readonly AccountService[]
  household: readonly HouseholdService[]
}

interface AccountOptions {
  /** Undefined for the guest. */
  userId: string | undefined
  phoneState: StateFolder
  queryClient: QueryClient
  services: Services
}

interface HouseholdList {
  /** Those on this phone, besides the account's own. */
  joinedIds: string[]
  /** Those being wiped, so that a restart finishes the job. */
  leftIds: string[]
  shownId?: string
}

const requestOptions = (senderId: string, householdId: string): AxiosRequestConfig => ({
  senderId,
  params: householdId === senderId ? undefined : { household: householdId },
})

/** Sends a request about this household, under its account's token and no other. */
export const requestOptionsOf = ({ account, id }: Household) => requestOptions(account.id, id)

const transportWith =
  (options: AxiosRequestConfig): Transport =>
  async ({ method, url, body }) => {
    const { status, data } = await api.request({ ...options, method, url, data: body }).catch((error: unknown) => {
      if (isAxiosError(error) && error.response) return error.response
      throw error
    })
    return { status, body: data }
  }

/** What one person, signed in or a guest, has on this phone: households, small state, cached replies and services. */
export class Account {
  readonly id: string
  readonly isGuest: boolean
  readonly state: StateFolder
  readonly queryClient: QueryClient
  /** It has the account's id. A guest's is closed from the start. */
  readonly ownHousehold: Household
  /** Work that outlasts the account checks this before it shows a notification. */
  isOpen = true

  private readonly services: Services
  private readonly list: StateStore<HouseholdList>
  private readonly joined = new Map<string, Household>()
  private isStarted = false
  private stops: Stop[] = []
  private closing: Promise<void> | undefined

  constructor({ userId, phoneState, queryClient, services }: AccountOptions) {
    this.id = userId ?? 'guest'
    this.isGuest = !userId
    this.state = phoneState.folder(`user/${this.id}`)
    this.queryClient = queryClient
    this.services = services
    this.list = this.state.createStore<HouseholdList>('households', { joinedIds: [], leftIds: [] })
    this.ownHousehold = this.createHousehold(this.id)
    if (this.isGuest) void this.ownHousehold.close()
  }

  /** The open ones, its own first. A guest has none. */
  get households(): Household[] {
    return this.listedHouseholds().filter(household => household.isOpen)
  }

  /** The one that the screens show. */
  get shownHousehold(): Household {
    return this.households.find(({ id }) => id === this.list.getState().shownId) ?? this.ownHousehold
  }

  /** Fires when one is added, removed or shown. */
  readonly onHouseholdsChange = (listener: () => void) => this.list.subscribe(listener)

  /** Opens a household and starts its services, now and at every later launch. */
  async addHousehold(id: string) {
    const household = this.householdWith(id)
    await this.finishRemoval(id)
    await household.load()
    if (this.listedHouseholds().includes(household)) return household
    if (!this.isOpen || !household.isOpen) {
      await household.wipe()
      throw new Error('The household was closed while it was being added')
    }

    const saving = this.list.save(({ joinedIds }) => ({ joinedIds: [...joinedIds, id] }))
    if (this.isStarted) household.start()
    await saving
    return household
  }

  /** Wipes a household that the person has left. Their own goes only with the account. */
  async removeHousehold(id: string) {
    if (id === this.id) throw new Error("An account's own household cannot be removed")
    const household = this.householdWith(id)
    this.joined.delete(id)
    await runAll([
      () => this.list.save(list => ({ joinedIds: without(list.joinedIds, id), leftIds: union(list.leftIds, [id]) })),
      () => household.close(),
    ])
    await this.finishRemoval(id)
  }

  showHousehold(id: string) {
    return this.list.save({ shownId: id })
  }

  /** Rejects if any household cannot be read, so that an unreadable one is never taken for an empty one. */
  async load() {
    await runAll(this.households.map(household => () => household.load()))
  }

  start() {
    if (!this.isOpen) return
    this.isStarted = true
    this.stops = this.services.account.flatMap(service => service.start?.(this) ?? [])
    for (const household of this.households) household.start()
    for (const id of this.list.getState().leftIds) this.finishRemoval(id).catch(logFailure)
  }

  /** Stops its services and closes its households. What it has stored stays, out of the next person's sight. */
  close() {
    this.isOpen = false
    this.state.close()
    const leaving = [() => this.queryClient.clear(), ...this.services.account.map(service => () => service.leave?.())]
    this.closing ??= runAll([
      ...this.stops,
      ...this.households.map(household => () => household.close()),
      // A guest is closed by signing in, and is then still the same person.
      ...(this.isGuest ? [] : leaving),
    ])
    return this.closing
  }

  /** Closes it and removes it from the phone. It need not have been loaded. */
  async wipe() {
    await this.close().finally(async () => {
      await runAll([
        ...(this.isGuest ? [] : this.listedHouseholds()).map(household => () => household.wipe()),
        ...this.list.getState().leftIds.map(id => () => this.finishRemoval(id)),
        ...this.services.account.map(service => () => service.erase?.(this)),
      ])
      // Last, since it lists the households that another try would have to wipe.
      await this.state.erase()
    })
  }

  /** Takes in what the same person had as a guest, or in an account that the server has lost. */
  async takeOver(former: Account) {
    if (!former.isGuest) await this.ownHousehold.takeOver(former.ownHousehold)
    await runAll(this.services.account.map(service => () => service.handOver?.(former, this)))
  }

  private listedHouseholds() {
    return [this.id, ...this.list.getState().joinedIds].map(id => this.householdWith(id))
  }

  private householdWith(id: string) {
    if (id === this.id) return this.ownHousehold
    const household = this.joined.get(id) ?? this.createHousehold(id)
    this.joined.set(id, household)
    return household
  }

  private async finishRemoval(id: string) {
    if (!this.list.getState().leftIds.includes(id)) return
    await this.createHousehold(id).wipe()
    await this.list.save(({ leftIds }) => ({ leftIds: without(leftIds, id) }))
  }

  private createHousehold(id: string) {
    // Two accounts on one phone may be in the same household, and must not share a queue.
    const storageId = id === this.id ? id : `${this.id}_${id}`
    const household: Household = new Household({
      id,
      isJoined: id !== this.id,
      account: this,
      storageId,
      storage: openStorage(`records-${storageId}`),
      state: this.state.folder(`households/${id}`),
      transport: transportWith(requestOptions(this.id, id)),
      settings: () => ({ ...exchangeSettings(), phone: phoneReportOf(household) }),
      // Nothing syncs until the person has consented.
      isSignedOut: () => isLoginLapsed() || needsConsent(),
      now: () => Date.now(),
      zone: phoneTimeZone,
      services: this.services.household,
    })
    return household
  }
}

/** A value in memory that each account, and the guest, has its own of: a lock, a queue, a timer. */
export const perAccount = <Value>(create: (account: Account) => Value) => perOwner(create)

/** Small state that each account, and the guest, keeps on this phone, and that is wiped with it. */
export const accountState = <State extends object>(name: string, initial: State) =>
  perAccount(({ state }) => state.createStore(name, initial))
