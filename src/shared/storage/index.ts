export { type KeyValueStorage, openStorage } from './open-storage'
export { setStorageOwner } from './owner'
export { createPersistedStore, type PersistedStore, persistedStoresReady, wipePersistedStores } from './persisted-store'
