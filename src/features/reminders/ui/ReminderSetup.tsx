import { useState } from 'react'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { Button, Sheet } from '@/shared/ui'
import { setPhoneGuideSeen, useSetupStep } from '../model/setup'
import { useReminderStatus } from '../model/status'
import { AutostartGuide } from './AutostartGuide'
import { NamesQuestion } from './NamesQuestion'
import { PhoneSettingRows } from './PhoneSettingRows'

/** Opens over any screen when this phone first has a reminder, made here or synced. Mounted once. */
export function ReminderSetup() {
  const t = useT()
  const step = useSetupStep()
  const { permission, nextReminder } = useReminderStatus()
  // A question closed unanswered comes again at the next launch.
  const [isPutOff, setPutOff] = useState(false)
  if (!step || isPutOff || !permission || !nextReminder) return null

  const close = () => (step === 'names' ? setPutOff(true) : void setPhoneGuideSeen(true).catch(logFailure))
  return (
    <Sheet key={step} visible title={t(`reminders.setup.${step}`)} onClose={close}>
      {step === 'names' ? (
        <NamesQuestion reminder={nextReminder} />
      ) : (
        <>
          <PhoneSettingRows permission={permission} onlyOff />
          {permission.maker && <AutostartGuide maker={permission.maker} />}
          <Button size='large' label={t('common.done')} onPress={close} />
        </>
      )}
    </Sheet>
  )
}
