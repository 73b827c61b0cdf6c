import { CARE_MESSAGES_A_DAY } from '@sklyanka/core'
import { useState } from 'react'
import { useHouseholdAction } from '@/entities/household'
import { personLabel } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { useUser } from '@/shared/session'
import { Button, FactLine, FormScreen, SectionTitle, Segments, SwitchRow, Text, TimeField } from '@/shared/ui'
import { saveAlert, stopAlert, useMyAlerts, wordDelay } from '../model/alerts'

const DELAYS = [15, 30, 60, 120]
const USUAL = { delayMinutes: 30, quietHours: { from: '23:00', until: '07:00' } }

export function CareAlertForm({ personId }: { personId: string }) {
  const t = useT()
  const navigation = useAppNavigation()
  const household = useHousehold()
  const address = useUser()?.authId
  const stored = useMyAlerts().find(alert => alert.personId === personId)
  const [delayMinutes, setDelayMinutes] = useState((stored ?? USUAL).delayMinutes)
  const [hasQuietHours, setHasQuietHours] = useState(!!(stored ?? USUAL).quietHours)
  const [hours, setHours] = useState(stored?.quietHours ?? USUAL.quietHours)
  const { run, isPending } = useHouseholdAction()

  const alert = { personId, delayMinutes, quietHours: hasQuietHours ? hours : undefined }
  const handleSave = () => run(() => saveAlert(household, alert).then(() => navigation.goBack()))
  const handleStop = () => run(() => stopAlert(household, personId).then(() => navigation.goBack()))

  return (
    <FormScreen
      footer={
        <Button
          size='large'
          label={t(stored ? 'common.save' : 'sharing.care.start')}
          loading={isPending}
          onPress={handleSave}
        />
      }
    >
      <SectionTitle title={personLabel(household, personId)} />
      <Text tone='secondary'>{t('sharing.care.delay')}</Text>
      <Segments
        label={t('sharing.care.delay')}
        options={DELAYS.map(value => ({ value, label: wordDelay(value) }))}
        value={delayMinutes}
        onChange={setDelayMinutes}
      />
      <SwitchRow
        label={t('sharing.care.quiet')}
        hint={t('sharing.care.quietHint')}
        value={hasQuietHours}
        onChange={setHasQuietHours}
      />
      {hasQuietHours &&
        (['from', 'until'] as const).map(end => (
          <TimeField
            key={end}
            label={t(`sharing.care.${end}`)}
            value={hours[end]}
            onChange={time => setHours({ ...hours, [end]: time })}
          />
        ))}
      <FactLine icon='message-text-outline' text={t('sharing.care.where', { address, most: CARE_MESSAGES_A_DAY })} />
      <FactLine icon='eye-outline' text={t('sharing.care.visible')} />
      {stored && <Button variant='text' tone='red' label={t('sharing.care.stop')} onPress={handleStop} />}
    </FormScreen>
  )
}
