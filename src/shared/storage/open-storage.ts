import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage'
import { memoize } from 'es-toolkit'

export type KeyValueStorage = AsyncStorage

/** A database of its own for each name. `setMany` is one transaction. */
export const openStorage: (name: string) => KeyValueStorage = memoize((name: string) =>
  createAsyncStorage(`sklyanka-${name}`),
)
