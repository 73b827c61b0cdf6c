import type { InstructionComparison, Passage } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { format, shorten, t } from '@/shared/i18n'

const LONGEST_NAME = 60

export const pairOf = ({ medicine, other }: Passage) =>
  t('reference.passages.pair', { medicine: shorten(medicine, LONGEST_NAME), other: shorten(other, LONGEST_NAME) })

/** Whose instruction it is, its section and its date. */
export function sourceOf({ source, section }: Passage) {
  const facts = {
    name: source.name,
    form: source.form && ` (${source.form})`,
    section: t(section === '4.3' ? 'reference.passages.contraindications' : 'reference.passages.interactions'),
    day: format.day(source.sourceUpdatedAt, 'dd.MM.yyyy'),
  }
  return t(source.isOwn ? 'reference.passages.source' : 'reference.passages.borrowedSource', facts)
}

export const tableNoteOf = ({ isInTable, ingredients }: Passage) =>
  isInTable
    ? t('reference.passages.inTable', { ingredients: ingredients.map(({ name }) => name.toLowerCase()).join(', ') })
    : undefined

/** What the comparison could not see. It is said whether or not anything was found. */
export const limitsOf = ({ withoutText, notLoaded }: InstructionComparison): string[] =>
  compact([
    notLoaded.length > 0 && t('reference.passages.notLoaded', { names: notLoaded.join(', ') }),
    withoutText.length > 0 && t('reference.passages.withoutText', { names: withoutText.join(', ') }),
    t('reference.passages.classes'),
  ])
