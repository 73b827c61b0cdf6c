/** A record's content by field name, without its id and stamps. */
export type Values = Record<string, unknown>

/** Fields that are only true together. Of two versions, the one that changed any of them later gives them all. */
export interface FieldGroup<Fields> {
  fields: readonly (keyof Fields & string)[]
  /** Compared before the stamps: the version whose text sorts later wins. */
  rank?(record: Fields): string
  /** Groups that a change of this one confirms as they stand. */
  confirms?: readonly string[]
  /** Combines two versions in place of choosing one. Order and repeats must make no difference. */
  join?(one: Partial<Fields>, other: Partial<Fields>): Values
}

/** For a kind that merges something other than its fields as they are stored, such as each photo of a list. */
export interface Reshaping<Fields> {
  toValues(fields: Fields): Values
  /** Gives valid fields for any mix of two versions' values, and `toValues` gives that mix back. */
  toFields(values: Values, stamps: ReadonlyMap<string, number>): Values
  /** True of a value that stays even when a later version has none. */
  isKept?(name: string): boolean
  /** What an edited version keeps from the one before it. */
  carryOver?(before: Fields, after: Fields): Fields
}

/** How a kind of record is checked and merged. */
export interface KindRules<Fields> {
  /** A field in no group is a group of its own. */
  groups?: Record<string, FieldGroup<Fields>>
  reshaping?: Reshaping<Fields>
  /** Makes the whole record one group, with this rank. */
  rankOfWhole?(record: Fields): string
  /** References that must name a stored record, with its kind. Any other reference may dangle. */
  parents?: { [Field in keyof Fields]?: string }
  /** What is wrong with a record whose fields are all valid on their own. Compare only fields of one group. */
  findFault?(record: Fields): string | undefined
  /** For a kind that piles up over the years, the latest instant that a record is about. Old ones are fetched last. */
  datedAt?(record: Fields): string
}
