import {
  type DoseSources,
  FOUNDER,
  type Moment,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  zoneOfPerson,
} from '@sklyanka/core'
import { delay } from 'es-toolkit'
import { createStore } from 'zustand'
import { createSignal, logFailure, runAll } from '../events'
import { perOwner, type Service, type Stop } from '../lifetime'
import type { Account } from '../session'
import type { StateFolder } from '../storage'
import {
  createSync,
  EMPTY_VIEW,
  type RecordChange,
  type RecordDraft,
  type RecordSet,
  type RecordStorage,
  RecordStore,
  type RecordsView,
  type SettingsExchange,
  type Transport,
} from './engine'
import { createSyncRunner, type SyncEnding, type SyncProgress, syncStatusOf } from './syncing'

const BRIEF_SYNC_MS = 700

export type HouseholdService = Service<Household>
export type HouseholdView = RecordsView & SyncProgress

/** Doses and readings are too many to list whole: the view has the recent ones, and `loadDays` gives any. */
export type ListedKind = Exclude<RecordKind, 'doses' | 'readings'>

interface HouseholdOptions {
  id: string
  isJoined?: boolean
  account: Account
  storageId: string
  storage: RecordStorage & { clear(): Promise<void> }
  state: StateFolder
  transport: Transport
  settings?: SettingsExchange
  isSignedOut: () => boolean
  now: () => number
  zone: () => string
  services: readonly HouseholdService[]
}

const indexOf = perOwner((list: readonly RecordOf[]) => new Map(list.map(record => [record.id, record])))

export const findRecord = <Kind extends RecordKind>({ records }: RecordsView, kind: Kind, id: string | undefined) =>
  id === undefined ? undefined : (indexOf(records[kind]).get(id) as RecordOf<Kind> | undefined)

/** One household on this phone: its records, their sync, its small state and its services. Any number can be open. */
export class Household {
  readonly id: string
  /** Whoever has it open on this phone. */
  readonly account: Account
  /** Names its database and folders. */
  readonly storageId: string
  readonly state: StateFolder
  readonly view = createStore<HouseholdView>(() => ({ ...EMPTY_VIEW, syncing: false, problem: undefined }))
  /** Work that outlasts the household checks this before it shows a notification. */
  isOpen = true

  private readonly store: RecordStore
  private readonly syncRunner: ReturnType<typeof createSyncRunner>
  private readonly written = createSignal()
  private readonly changed = createSignal<readonly RecordKind[]>()
  private stops: Stop[] = []

  constructor(private readonly options: HouseholdOptions) {
    const { storage, transport, isSignedOut, now } = options
    this.id = options.id
    this.account = options.account
    this.storageId = options.storageId
    this.state = options.state
    this.store = new RecordStore({ storage, now, onView: this.view.setState })
    this.syncRunner = createSyncRunner({
      sync: createSync(this.store, transport, now, options.settings),
      isOpen: () => this.isOpen,
      isSignedOut,
      onProgress: this.view.setState,
    })
    this.view.subscribe(({ records }, previous) => {
      const kinds = RECORD_KINDS.filter(kind => records[kind] !== previous.records[kind])
      if (kinds.length > 0) this.changed.emit(kinds).catch(logFailure)
    })
  }

  /** Reads the records into memory. It needs no token or network, and can be tried again. */
  load() {
    return this.store.open()
  }

  start() {
    if (this.isOpen) this.stops = this.options.services.flatMap(service => service.start?.(this) ?? [])
  }

  /** Stops its services and leaves its data on the phone. Resolves once the last write has ended; later ones fail. */
  async close() {
    this.isOpen = false
    this.state.close()
    await runAll([...this.stops.splice(0), () => this.store.close()])
  }

  /** Closes it and removes it from the phone. It need not have been loaded, and can be tried again. */
  async wipe() {
    const { services, storage } = this.options
    await this.close()
    await runAll([
      ...services.map(service => () => service.erase?.(this)),
      () => storage.clear(),
      () => this.state.erase(),
    ])
  }

  /** Takes in what the phone may hold the only copy of, from a household that the server has lost. */
  async takeOver(former: Household) {
    await this.mergeRecords(await former.readAllRecords())
    await runAll(this.options.services.map(service => () => service.handOver?.(former, this)))
  }

  get isOwn() {
    return !this.options.isJoined
  }

  /** Undefined for the account's own until it is shared, and for any other until its first sync. */
  get membership() {
    return this.view.getState().membership
  }

  get canEdit() {
    return this.membership ? this.membership.role !== 'viewer' : this.isOwn
  }

  /** The `personId` of whoever holds this phone. Undefined if they are the founder. */
  get me() {
    return this.membership?.personId || undefined
  }

  /** The zone of each person, by id or `FOUNDER`, who is in another than this phone's. */
  get zones(): ReadonlyMap<string, string> {
    const { membership } = this
    if (!membership) return new Map()
    const others = [FOUNDER, ...this.getRecords('people').map(({ id }) => id)].filter(id => id !== membership.personId)
    const here = this.options.zone()
    const zones = others.map(id => [id, zoneOfPerson(membership, id, this.account.id) ?? here] as const)
    return new Map(zones.filter(([, zone]) => zone !== here))
  }

  /** The phone's clock and zone. */
  moment(): Moment {
    return { now: this.options.now(), zone: this.options.zone() }
  }

  /** With the zone of the person whose doses are in question. */
  momentOf(personId: string | undefined): Moment {
    const { now, zone } = this.moment()
    return { now, zone: this.zones.get(personId ?? FOUNDER) ?? zone }
  }

  /** The time by the server's clock, as far as this phone knows it. Counts and taken doses are timed by it. */
  stampNow() {
    return this.store.stampNow()
  }

  getRecords<Kind extends ListedKind>(kind: Kind): readonly RecordOf<Kind>[] {
    return this.view.getState().records[kind]
  }

  /** Undefined for a deleted record, and for a dose or reading that is not recent. */
  getRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined) {
    return findRecord(this.view.getState(), kind, id)
  }

  /** Stored doses of at least the last 15 days and everything later, by due time. */
  getRecentDoses() {
    return this.view.getState().records.doses
  }

  getRecentReadings() {
    return this.view.getState().records.readings
  }

  getDoseSources(): DoseSources {
    return {
      schedules: this.getRecords('schedules'),
      doses: this.getRecentDoses(),
      items: this.getRecords('cabinet'),
      zones: this.zones,
    }
  }

  /** What remains of each item, by its id. */
  getStock() {
    return this.view.getState().stock
  }

  /** Stored doses due from `from` to `to`, both included, in milliseconds since the epoch. */
  loadDoses(from: number, to: number) {
    return this.store.loadDoses(from, to)
  }

  /** The same, with the readings of that time. */
  loadDays(from: number, to: number) {
    return this.store.loadDays(from, to)
  }

  /** The whole history, with tombstones: a past dose needs its deleted item's to be accepted in another household. */
  readAllRecords() {
    return this.store.readAll()
  }

  /** Fires with the kinds that a save or a sync has changed. */
  onRecordsChange(listener: (kinds: readonly RecordKind[]) => unknown) {
    return this.changed.listen(listener)
  }

  /** All or nothing. Resolves once on disk, and rejects if a record is invalid or deleted, or the write fails. */
  async commitChanges(changes: readonly RecordChange[]) {
    await this.write(() => this.store.commit(changes))
  }

  /** For a new record, or a dose. Any other is changed by an edit. */
  async saveRecord<Kind extends RecordKind>(kind: Kind, draft: RecordDraft<Kind>) {
    const [record] = await this.write(() => this.store.commit([{ kind, save: draft } as RecordChange]))
    return record as RecordOf<Kind>
  }

  /** This record alone. `removeRecord` also sees to its schedules. */
  deleteRecord(kind: RecordKind, id: string) {
    return this.commitChanges([{ kind, delete: id }])
  }

  /** Merges records in with their own stamps, as sync would. Gives how many of each kind it changed. */
  mergeRecords(records: Partial<RecordSet>) {
    return this.write(() => this.store.merge(records))
  }

  onLocalWrite(listener: () => unknown) {
    return this.written.listen(listener)
  }

  get syncStatus() {
    return syncStatusOf(this.view.getState())
  }

  /** Sends what is unsent and fetches what is new. It never rejects: false means that it did not finish. */
  syncNow({ isRoutine = false } = {}) {
    return this.syncRunner.run({ isRoutine })
  }

  /** Looks for what others have just done, where there are others. The sync goes on after the wait has ended. */
  async syncBriefly(longestWaitMs = BRIEF_SYNC_MS) {
    if (this.view.getState().hasOtherWriters) await Promise.race([this.syncNow(), delay(longestWaitMs)])
  }

  onSyncEnded(listener: (ending: SyncEnding) => unknown) {
    return this.syncRunner.onEnded(listener)
  }

  /** Fires after each sync that finished, whether or not it brought anything. */
  onSynced(listener: (ending: SyncEnding) => unknown) {
    return this.onSyncEnded(ending => ending.finished && listener(ending))
  }

  dismissRefusals(keys: readonly string[]) {
    return this.store.dismissRefusals(keys)
  }

  dismissRepairNotice() {
    return this.store.dismissRepair()
  }

  private async write<Result>(work: () => Promise<Result>) {
    if (this.membership?.role === 'viewer') throw new Error('A viewer cannot change records')
    const result = await work()
    this.written.emit().catch(logFailure)
    return result
  }
}

/** A value in memory that each household has its own of: a lock, a queue, a timer. */
export const perHousehold = <Value>(create: (household: Household) => Value) => perOwner(create)

/** Small state that each household keeps on this phone, and that is wiped with it. */
export const householdState = <State extends object>(name: string, initial: State) =>
  perHousehold(({ state }) => state.createStore(name, initial))
