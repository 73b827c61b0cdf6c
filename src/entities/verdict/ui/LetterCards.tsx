import {
  type Caution,
  headlineOf,
  isSerious,
  type KnownVerdict,
  letterQuestionId,
  packKey,
  type WatchedPack,
} from '@sklyanka/core'
import { difference, uniq, uniqBy } from 'es-toolkit'
import { useState } from 'react'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Button, Stack, trySaving } from '@/shared/ui'
import { getKnownVerdicts } from '../model/known-verdicts'
import { replyToLetters } from '../model/letter-replies'
import { LetterCard } from './LetterCard'

const SHOWN_AT_FIRST = 3

const isQuestion = (caution: Caution) => caution.kind === 'unknown_product' && isSerious(caution)
const isAboutAnother = ({ kind }: Caution) => kind === 'other_maker' || kind === 'other_form'

interface LetterCardsProps {
  pack: WatchedPack
  /** As `useItemVerdict` gives it. */
  known: KnownVerdict
}

/** The letters behind a verdict, and then the cautions. Of a letter about an unknown pack, it asks whether it is theirs. */
export function LetterCards({ pack, known }: LetterCardsProps) {
  const t = useT()
  const household = useHousehold()
  const [showsAll, setShowsAll] = useState(false)
  const idOf = (caution: Caution) => letterQuestionId(pack, caution)
  const questionsIn = (cautions: Caution[] = []) => uniq(cautions.filter(isQuestion).map(idOf))
  const open = questionsIn(known.cautions)
  const answered = difference(questionsIn(getKnownVerdicts(household.account)[packKey(pack)]?.cautions), open)
  const reply = (ids: string[], isTheirs?: boolean) => trySaving(() => replyToLetters(household, pack, ids, isTheirs))

  // One letter is enough to ask about a medicine or to tell it from this one, and no question may hide behind "show more".
  const cautions = uniqBy(known.cautions, caution =>
    isQuestion(caution) || isAboutAnother(caution) ? idOf(caution) : caution,
  )
  const shown = cautions.filter((caution, place) => showsAll || place < SHOWN_AT_FIRST || isQuestion(caution))
  const needsNote = ({ kind }: Caution) => kind !== 'informational' && kind !== headlineOf(known)

  return (
    <>
      {known.letters?.map((quote, place) => (
        <LetterCard key={place} quote={quote} tone={quote.outcome === 'recalled' ? 'red' : 'amber'} />
      ))}
      {shown.map(caution => (
        <LetterCard
          key={JSON.stringify(caution)}
          quote={caution}
          tone={isSerious(caution) ? 'amber' : 'grey'}
          note={needsNote(caution) ? t(`recall.titles.${caution.kind}`) : undefined}
        >
          {isQuestion(caution) && (
            <Stack gap='sm'>
              <Button tone='amber' label={t('recall.letter.mine')} onPress={() => reply([idOf(caution)], true)} />
              <Button
                variant='outlined'
                tone='grey'
                label={t('recall.letter.notMine')}
                onPress={() => reply([idOf(caution)], false)}
              />
            </Stack>
          )}
        </LetterCard>
      ))}
      {shown.length < cautions.length && (
        <Button
          variant='text'
          tone='grey'
          label={t('recall.letter.more', { more: cautions.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {open.length > 1 && (
        <Button variant='outlined' tone='grey' label={t('recall.letter.noneMine')} onPress={() => reply(open, false)} />
      )}
      {answered.length > 0 && (
        <Button
          variant='text'
          tone='grey'
          icon='undo'
          label={t('recall.letter.askAgain')}
          onPress={() => reply(answered)}
        />
      )}
    </>
  )
}
