import { upperFirst } from 'es-toolkit'
import { personName, usePeople } from '@/entities/person'
import { setSimpleMode } from '@/features/simple-mode'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { confirm, IconButton, Row, showToast, Stack, Text, trySaving } from '@/shared/ui'

const HOLD_MS = 2000

interface TopLineProps {
  personId: string
}

/** The date, whose doses these are, and the way out: a long hold and then a question. */
export function TopLine({ personId }: TopLineProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const household = useHousehold()
  usePeople()
  const name = personName(household, personId)

  async function handleLeave() {
    const question = {
      title: t('simple.leave.question'),
      confirmLabel: t('simple.leave.confirm'),
      cancelLabel: t('simple.leave.stay'),
    }
    if (!(await confirm(question))) return
    navigate('Home')
    await trySaving(() => setSimpleMode(household.account, null))
  }

  return (
    <Row>
      <Stack grow gap='none'>
        <Text role='heading' variant='heading' maxFontSizeMultiplier={1.2}>
          {upperFirst(format.day(today, 'EEEE, d\u00a0MMMM'))}
        </Text>
        {name ? (
          <Text tone='secondary' numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon='lock-outline'
        tone='grey'
        label={t('simple.leave.label')}
        delayLongPress={HOLD_MS}
        onPress={() => showToast(t('simple.leave.how'), { kind: 'info' })}
        onLongPress={handleLeave}
        accessibilityActions={[{ name: 'longpress', label: t('simple.leave.confirm') }]}
        onAccessibilityAction={handleLeave}
      />
    </Row>
  )
}
