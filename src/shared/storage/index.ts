export { type KeyValueStorage, openStorage } from './open-storage'
export { findStorageOwnerWith, setStorageOwner } from './owner'
export { createPersistedStore, type PersistedStore, persistedStoresReady, wipePersistedStores } from './persisted-store'
