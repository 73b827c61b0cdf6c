import { HOUR_MS, takenAtOf, type TimelineEntry } from '@sklyanka/core'
import { maxBy } from 'es-toolkit'
import { undoDoses, wallClockOf, whenInWords } from '@/entities/dose'
import { GivenBy } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { shorten, useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Button, confirm, Stack, Text, trySaving } from '@/shared/ui'

const UNDO_MS = HOUR_MS / 2
const LONGEST_NAME = 40

interface LastTakenProps {
  entries: readonly TimelineEntry[]
  /** Above a dose to take, "Taken" could be read as being about that dose. It then shows only for its Undo. */
  isDoseWaiting: boolean
}

/** Answers "did I take it?", and takes back a wrong press. Undo asks first, since a stray one invites a second dose. */
export function LastTaken({ entries, isDoseWaiting }: LastTakenProps) {
  const t = useT()
  const styles = useStyles()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const [{ now }, today] = [useMoment(), useToday()]
  const taken = entries.flatMap(({ dose }) => (dose.status === 'taken' ? dose : []))
  const latest = maxBy(taken, dose => Date.parse(dose.actedAt ?? dose.dueAt))
  if (!latest) return null

  const together = taken.filter(dose => dose === latest || (dose.actedAt && dose.actedAt === latest.actedAt))
  const names = together.map(({ name }) => shorten(name || t('schedule.deletedItem'), LONGEST_NAME)).join(', ')
  const isOwnMark = !latest.actedBy || latest.actedBy === household.account.id
  const canUndo = canEdit && isOwnMark && now - Date.parse(latest.actedAt ?? '') < UNDO_MS
  if (isDoseWaiting && !canUndo) return null

  async function handleUndo() {
    const question = {
      title: t('simple.undo.question'),
      message: names,
      confirmLabel: t('simple.undo.confirm'),
      cancelLabel: t('simple.undo.keep'),
    }
    if (await confirm(question))
      await trySaving(() =>
        undoDoses(
          household,
          together.map(({ id }) => id),
        ),
      )
  }

  return (
    <Stack gap='xs' style={styles.card}>
      <Text variant='large' tone='green' style={styles.title}>
        {t('today.status.taken', { when: whenInWords(wallClockOf(takenAtOf(latest)), today) })}
      </Text>
      <Text variant='large'>{names}</Text>
      <GivenBy dose={latest} />
      {canUndo && (
        <Button
          variant='outlined'
          icon='undo'
          label={t('simple.undo.label')}
          onPress={handleUndo}
          style={styles.undo}
        />
      )}
    </Stack>
  )
}

const useStyles = makeStyles(({ radius, spacing, tones }) => ({
  card: { padding: 12, borderRadius: radius.hero, backgroundColor: tones.green.tint },
  title: { fontWeight: '700' },
  undo: { marginTop: spacing.xs },
}))
