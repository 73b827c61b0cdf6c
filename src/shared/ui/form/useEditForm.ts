import { isEqual } from 'es-toolkit'
import { useState } from 'react'
import { type FieldValues, type Resolver, useForm } from 'react-hook-form'

interface EditFormOptions<Stored, Values extends FieldValues> {
  /** Undefined for a new record, and once it is deleted. */
  stored: Stored | undefined
  valuesOf(shown: Stored | undefined): Values
  resolverOf?(shown: Stored | undefined): Resolver<Values>
  /** What may still follow once the fields in `changed` have been typed in. */
  follow?(shown: Stored, stored: Stored, changed: object): Stored
}

/**
 * A form over a record that a dose or another phone may change. It follows the record until the person changes
 * something, and then stays on `shown`, so that no typed number finds itself beside another unit. Save it as an edit of
 * `shown`, with the difference from `before`.
 */
export function useEditForm<Stored, Values extends FieldValues>(options: EditFormOptions<Stored, Values>) {
  const { stored, valuesOf, resolverOf, follow } = options
  const [shown, setShown] = useState(stored)
  const before = valuesOf(shown)
  const form = useForm<Values>({
    values: before,
    resolver: resolverOf?.(shown),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { isDirty, dirtyFields, isSubmitting } = form.formState
  const hasChanges = isDirty && Object.keys(dirtyFields).length > 0
  const next = hasChanges ? shown && stored && follow?.(shown, stored, dirtyFields) : stored
  if (next && !isSubmitting && !isEqual(next, shown)) setShown(next)
  return { form, shown, before, hasChanges }
}
