export { type KeyValueStorage, openStorage } from './open-storage'
export { createPersistedStore, openPhoneState, type PersistedStore } from './persisted-store'
export { StateFolder, type StateStore } from './state-folder'
