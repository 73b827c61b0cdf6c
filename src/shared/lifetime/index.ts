// What accounts and households share. "Owner" here means either of them, and not a household's role.

export type Stop = () => unknown

/** Work that runs while its owner is open. The app's services are listed in `src/app/services.ts`. */
export interface Service<Owner> {
  /** Called once all that is stored has been read. What it returns is called when the owner closes. */
  start?(owner: Owner): Stop[]
  /** Removes what it keeps outside the owner's records and small state. It may be repeated, and need not follow `start`. */
  erase?(owner: Owner): unknown
  /** Passes on what must outlive `former`, which is about to be wiped. It must be safe to do twice. */
  handOver?(former: Owner, next: Owner): unknown
}

/** Gives each owner a value of its own, made at first use and gone with the owner. */
export function perOwner<Owner extends object, Value>(create: (owner: Owner) => Value) {
  const values = new WeakMap<Owner, Value>()
  return (owner: Owner) => {
    if (!values.has(owner)) values.set(owner, create(owner))
    return values.get(owner) as Value
  }
}
