/** Works a value out once for each object, and lets it go with the object. Records are never changed in place. */
export function cachedBy<Key extends object, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>()
  return key => {
    if (!values.has(key)) values.set(key, workOut(key))
    return values.get(key) as Value
  }
}
