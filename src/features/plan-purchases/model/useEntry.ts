import type { Purchase } from '@sklyanka/core'
import { useState } from 'react'
import { useHousehold } from '@/shared/records'
import { trySaving } from '@/shared/ui'
import { addToList } from './changes'
import { matchLine, type Wanted } from './save-lines'

/** What is being typed: a new line, or a search for the product that a typed line means. */
export function useEntry() {
  const household = useHousehold()
  const [{ text, matchedId }, setEntry] = useState<{ text: string; matchedId?: string }>({ text: '' })
  const name = text.trim()

  // The field is cleared at once, ready for the next line, and refilled if the save fails.
  async function submit(wanted: Wanted = { name }) {
    if (!wanted.name) return
    const matched = household.getRecord('purchases', matchedId)
    setEntry({ text: '' })
    if (!(await (matched ? trySaving(() => matchLine(household, matched, wanted)) : addToList(household, wanted))))
      setEntry({ text, matchedId })
  }

  return {
    text,
    name,
    isMatching: matchedId !== undefined,
    submit,
    type: (typed: string) => setEntry({ text: typed, matchedId: typed ? matchedId : undefined }),
    match: (line: Purchase) => setEntry({ text: line.name, matchedId: line.id }),
  }
}
