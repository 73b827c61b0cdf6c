const MAX_KEYS = 998
const MAX_VALUE_BYTES = 2 * 1024 * 1024

/** One async-storage database, with the limits that Android's has. `traffic` counts the characters that pass. */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial))
  const traffic = { read: 0, written: 0, writes: 0 }

  function checkCount(keys: string[]) {
    if (keys.length > MAX_KEYS) throw new Error(`Too many SQL variables: ${keys.length}`)
  }

  return {
    values,
    traffic,
    async getMany(keys: string[]) {
      checkCount(keys)
      for (const key of keys) traffic.read += values.get(key)?.length ?? 0
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]))
    },
    async setMany(entries: Record<string, string>) {
      checkCount(Object.keys(entries))
      if (Object.values(entries).some(value => Buffer.byteLength(value) > MAX_VALUE_BYTES))
        throw new Error('Row too big to fit into CursorWindow')
      traffic.writes++
      for (const [key, value] of Object.entries(entries)) {
        traffic.written += value.length
        values.set(key, value)
      }
    },
    async getAllKeys() {
      const keys = [...values.keys()]
      traffic.read += keys.join('').length
      return keys
    },
  }
}
