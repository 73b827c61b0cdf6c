import { addDays, type DiaryEntry, diaryOf, daysEndingOn, FOUNDER } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useEffect, useLayoutEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { dayInWords } from '@/entities/dose'
import { periodInWords, periodOptions, useHistory } from '@/entities/history'
import { useIsLoaded, WhenLoaded } from '@/entities/household'
import { PersonField, personLabel } from '@/entities/person'
import { DiaryCharts, DiaryRow } from '@/features/browse-diary'
import { likelyPersonFor } from '@/features/keep-diary'
import { currentMoment, useToday } from '@/shared/clock'
import { shorten, useFormat, useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { useCanEdit, useHousehold, useSyncStatus } from '@/shared/records'
import { spacing } from '@/shared/theme'
import {
  Button,
  Disclaimer,
  EmptyState,
  ErrorState,
  FactLine,
  IconButton,
  ListScreen,
  LoadingState,
  Row,
  SectionTitle,
  Segments,
  Stack,
  Text,
} from '@/shared/ui'

const LONGEST_NAME = 40

function HeaderLinks({ personId, days }: { personId: string; days: number }) {
  const t = useT()
  return (
    <Row gap='xs'>
      <IconButton
        icon='bell-outline'
        label={t('diary.reminder.list')}
        onPress={() => navigate('ReadingReminders', { personId })}
      />
      <IconButton
        icon='file-document-outline'
        label={t('history.report.title')}
        onPress={() => navigate('DoctorReport', { personId, days })}
      />
    </Row>
  )
}
const linksFor = (personId: string, days: number) => () => <HeaderLinks personId={personId} days={days} />

function SyncGap() {
  const t = useT()
  const format = useFormat()
  const { lastSyncedAt, historySyncedAt, problem } = useSyncStatus()
  if (historySyncedAt && !problem) return null
  const text =
    lastSyncedAt && problem ? t('diary.syncedAt', { when: format.dateTime(lastSyncedAt) }) : t('diary.stillLoading')
  return <FactLine icon='sync' tone='amber' text={text} />
}

export function DiaryScreen({ route: { params }, navigation }: ScreenProps<'Diary'>) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const isLoaded = useIsLoaded()
  const today = useToday()
  const [chosen, setChosen] = useState(params?.personId)
  const [days, setDays] = useState(7)
  const [periodsBack, setPeriodsBack] = useState(0)
  const period = daysEndingOn(addDays(today, -periodsBack * days), days)
  const { entries, readings, hasFailed, reload } = useHistory(period)
  const personId = likelyPersonFor(household, undefined, chosen)
  const person = personId ?? FOUNDER

  useEffect(() => void household.syncNow(), [household])
  useLayoutEffect(() => navigation.setOptions({ headerRight: linksFor(person, days) }), [navigation, person, days])

  const diary = useMemo(() => {
    const isTheirs = (record: { personId?: string }) => record.personId === personId
    const doses = (entries ?? []).map(({ dose }) => dose)
    return diaryOf((readings ?? []).filter(isTheirs), doses.filter(isTheirs), currentMoment().zone)
  }, [entries, readings, personId])
  const latestFirst = useMemo(() => [...diary].reverse(), [diary])

  function handleLengthChange(length: number) {
    setDays(length)
    setPeriodsBack(0)
  }

  const renderEntry = (entry: DiaryEntry, index: number) => (
    <>
      {entry.day !== latestFirst[index - 1]?.day && (
        <Stack style={styles.apart}>
          <SectionTitle title={upperFirst(dayInWords(entry.day, today))} />
        </Stack>
      )}
      <DiaryRow entry={entry} />
    </>
  )

  const nothingNoted = (
    <WhenLoaded>
      <EmptyState
        picture='calendar'
        title={t('diary.empty.title', { name: shorten(personLabel(household, personId), LONGEST_NAME) })}
        hint={t('diary.empty.hint')}
      />
    </WhenLoaded>
  )

  return (
    <ListScreen
      header={
        <>
          <PersonField value={personId} onChange={(other = FOUNDER) => setChosen(other)} />
          <Stack gap='none'>
            <Segments
              label={t('history.period.label')}
              options={periodOptions()}
              value={days}
              onChange={handleLengthChange}
            />
            <Row justify='space-between'>
              <IconButton
                icon='chevron-left'
                label={t('diary.earlier')}
                onPress={() => setPeriodsBack(periodsBack + 1)}
              />
              <Text centered variant='label'>
                {periodInWords(period)}
              </Text>
              <IconButton
                icon='chevron-right'
                label={t('diary.later')}
                disabled={periodsBack === 0}
                onPress={() => setPeriodsBack(periodsBack - 1)}
              />
            </Row>
          </Stack>
          {(isLoaded || diary.length > 0) && <SyncGap />}
          <DiaryCharts diary={diary} />
        </>
      }
      gap={0}
      data={latestFirst}
      keyExtractor={({ reading, dose }) => (reading ? `reading/${reading.id}` : dose.id)}
      renderItem={({ item, index }) => renderEntry(item, index)}
      empty={hasFailed ? <ErrorState onRetry={reload} /> : entries ? nothingNoted : <LoadingState />}
      ListFooterComponent={
        diary.length > 0 ? (
          <Stack style={styles.apart}>
            <Disclaimer />
          </Stack>
        ) : null
      }
      footer={
        canEdit && (
          <Button
            icon='plus'
            label={t('diary.add')}
            onPress={() =>
              navigate('ReadingEdit', {
                personId: person,
                type: latestFirst.find(({ reading }) => reading)?.reading?.type,
              })
            }
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ apart: { paddingTop: spacing.md, paddingBottom: spacing.sm } })
