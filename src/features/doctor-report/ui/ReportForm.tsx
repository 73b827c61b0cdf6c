import { daysEndingOn, FOUNDER, MAX_NAME_LENGTH, MAX_REPORT_DAYS, periodLength } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { UnsyncedWarning, useHistory, USUAL_PERIOD_DAYS } from '@/entities/history'
import { useIsLoaded } from '@/entities/household'
import { defaultPersonAmong, PersonField, personLabel, personName } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Button, ChoiceCards, FormScreen, showToast, SwitchRow, Text, TextField, useDiscardGuard } from '@/shared/ui'
import { type ReportFormat, type ReportRequest, shareReport } from '../model/share-report'
import { PeriodField } from './PeriodField'

const FORMATS = [
  { value: 'pdf', icon: 'file-document-outline' },
  { value: 'csv', icon: 'file-table-outline' },
] as const

interface ReportFormProps {
  initial?: { personId?: string; days?: number }
}

export function ReportForm({ initial }: ReportFormProps) {
  const t = useT()
  const household = useHousehold()
  const today = useToday()
  const [chosen, setChosen] = useState(initial?.personId)
  const [period, setPeriod] = useState(daysEndingOn(today, initial?.days ?? USUAL_PERIOD_DAYS))
  const [firstPeriod] = useState(period)
  const { entries = [], readings = [] } = useHistory(firstPeriod)
  const reported = [...readings, ...entries.map(({ dose }) => dose)]
  const personId = chosen === undefined ? defaultPersonAmong(household, reported) : chosen || undefined
  const [fileFormat, setFileFormat] = useState<ReportFormat>('pdf')
  const [withLog, setWithLog] = useState(true)
  // Kept per person, so that one person's name never heads another's doses.
  const [typedNames, setTypedNames] = useState(new Map<string | undefined, string>())
  const patient = typedNames.get(personId) ?? personName(household, personId) ?? ''
  const periodError = periodLength(period) > MAX_REPORT_DAYS ? t('history.report.tooLong') : undefined

  const isLoaded = useIsLoaded()
  const sharing = useMutation({
    mutationFn: (request: ReportRequest) => shareReport(household, request),
    onSuccess(outcome) {
      const name = personLabel(household, personId)
      if (outcome === 'empty')
        showToast(isLoaded ? t('history.report.nothing', { name }) : t('sync.neverSynced'), { kind: 'info' })
    },
    onError(error) {
      logFailure(error)
      showToast(t('history.report.failed'), { kind: 'error' })
    },
  })
  useDiscardGuard(typedNames.size > 0 && sharing.data !== 'shared')

  function handleShare() {
    if (periodError) showToast(periodError, { kind: 'error' })
    else sharing.mutate({ personId, period, fileFormat, withLog, patient: patient.trim() })
  }

  return (
    <FormScreen
      footer={
        <Button
          size='large'
          icon='share-variant-outline'
          label={t('common.share')}
          loading={sharing.isPending}
          onPress={handleShare}
        />
      }
    >
      <UnsyncedWarning />
      <PersonField value={personId} onChange={(other = FOUNDER) => setChosen(other)} />
      <TextField
        label={t('history.report.name')}
        hint={t('history.report.nameHint')}
        autoCapitalize='words'
        maxLength={MAX_NAME_LENGTH}
        value={patient}
        onChangeText={name => setTypedNames(new Map(typedNames).set(personId, name))}
      />
      <PeriodField value={period} error={periodError} onChange={setPeriod} />
      <ChoiceCards
        label={t('history.report.format')}
        options={FORMATS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`history.report.${value}.label`),
          hint: t(`history.report.${value}.hint`),
        }))}
        value={fileFormat}
        onChange={setFileFormat}
      />
      {fileFormat === 'pdf' && <SwitchRow label={t('history.report.withLog')} value={withLog} onChange={setWithLog} />}
      <Text variant='small' tone='secondary'>
        {t('history.report.onThePhone')}
      </Text>
    </FormScreen>
  )
}
