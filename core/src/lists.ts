const SPARE_PLACES = 16

/** The list with one more value. `push` reserves spare places, which most of an index's many lists would never fill. */
export function extended<Value>(list: Value[], value: Value): Value[] {
  if (list.length < SPARE_PLACES) return list.concat([value])
  list.push(value)
  return list
}

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  lists.set(key, extended(lists.get(key) ?? [], value))
}
