import { create } from 'zustand'
import { t } from '@/shared/i18n'

interface Danger {
  destructive?: boolean
  /** It goes on despite a warning about health. */
  risky?: boolean
}

interface Question<Value extends string> {
  title: string
  message?: string
  /** The first is the main one. */
  choices: readonly ({ value: Value; label: string } & Danger)[]
  cancelLabel?: string
}

export interface OpenQuestion extends Question<string> {
  answer: (index?: number) => void
}

export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }))

/** Asks in a dialog, after any earlier question. Resolves with undefined when the person backs out. */
export function choose<const Value extends string>(question: Question<Value>): Promise<Value | undefined> {
  return new Promise(resolve => {
    const open: OpenQuestion = {
      ...question,
      answer(index) {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter(other => other !== open) }))
        resolve(index === undefined ? undefined : question.choices[index]?.value)
      },
    }
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }))
  })
}

interface Confirmation extends Omit<Question<string>, 'choices'>, Danger {
  confirmLabel?: string
}

export async function confirm({ confirmLabel, destructive, risky, ...question }: Confirmation): Promise<boolean> {
  const label = confirmLabel ?? t(destructive ? 'common.delete' : 'common.continue')
  return (await choose({ ...question, choices: [{ value: 'yes', label, destructive, risky }] })) === 'yes'
}
