import { type DosesNow, isAnswered } from '@sklyanka/core'
import { compact, upperFirst } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import { summariseDay, whenInWords } from '@/entities/dose'
import { isUnconfirmed, missedInWords } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { type Household, useHousehold } from '@/shared/records'
import { sizes, useTheme } from '@/shared/theme'
import { Icon, Stack, Text, Touchable, useLargeText } from '@/shared/ui'

const LOOKS = {
  due: { tone: 'green', icon: 'bell-ring-outline' },
  missed: { tone: 'red', icon: 'clock-alert-outline' },
  unconfirmed: { tone: 'amber', icon: 'clock-alert-outline' },
  allTaken: { tone: 'green', icon: 'check-circle-outline' },
  next: { tone: 'blue', icon: 'clock-outline' },
  over: { tone: 'grey', icon: 'clock-outline' },
} as const

interface NowHeadingProps {
  doses: DosesNow
}

function stateOf(household: Household, doses: DosesNow): keyof typeof LOOKS {
  const [arrived, today] = [summariseDay(doses.arrived), summariseDay(doses.today)]
  if (arrived.pending > 0) return 'due'
  if (doses.arrived.some(({ dose }) => isUnconfirmed(household, dose))) return 'unconfirmed'
  if (arrived.missed > 0) return 'missed'
  if (today.total > 0 && today.taken === today.total) return 'allTaken'
  return summariseDay(doses.coming).next ? 'next' : 'over'
}

/** The day's doses in one phrase. It leads to Today. */
export function NowHeading({ doses }: NowHeadingProps) {
  const t = useT()
  const today = useToday()
  const { tones } = useTheme()
  const household = useHousehold()
  const state = stateOf(household, doses)
  const { tone, icon } = LOOKS[state]
  const next = doses.coming.find(({ dose }) => !isAnswered(dose))
  const when = next && whenInWords(next, today)
  const missed = (['today', 'yesterday'] as const).map(day => missedInWords(household, doses[day], day))
  const facts = compact([
    state === 'next' && when,
    state === 'allTaken' && when && t('today.nextDose', { when }),
    ...missed,
  ])

  return (
    <Touchable onPress={() => navigate('Today')} style={[styles.band, { backgroundColor: tones[tone].tint }]}>
      {!useLargeText() && <Icon name={icon} tone={tone} size={22} />}
      <Stack grow gap='none'>
        <Text variant='heading' tone={tone}>
          {t(`home.now.${state}`)}
        </Text>
        {facts.map(fact => (
          <Text key={fact} variant='small'>
            {upperFirst(fact)}
          </Text>
        ))}
      </Stack>
      <Icon name='chevron-right' tone={tone} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    marginHorizontal: -12,
    paddingVertical: 10,
    paddingLeft: 15,
    paddingRight: 12,
  },
})
