import { upperFirst } from 'es-toolkit'
import { useCart } from '@/entities/cart'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Card, Icon, Row, Stack, Text, useLargeText } from '@/shared/ui'
import type { BasketOption, Proposal } from '../model/useBaskets'
import { closedInWords, tripInWords, whyUnavailable } from '../model/wording'

interface PreferenceCardsProps {
  proposal: Proposal
  onChange: (option: BasketOption) => void
}

/** Each way to fill the cart, with what it costs and how far it leads. */
export function PreferenceCards({ proposal, onChange }: PreferenceCardsProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const isLargeText = useLargeText()
  const { now } = useMoment()
  const { picks, only24h } = useCart()

  function summaryOf({ preference, basket }: BasketOption) {
    if (!basket) return t('orders.basket.needsOrigin')
    const [line, ...others] = basket.unavailable
    if (basket.stops.length > 0 || !line || others.length > 0) return tripInWords(basket)
    const pickedId = preference === 'picked' ? picks[line.productId] : undefined
    return upperFirst(whyUnavailable(line, proposal, { pickedId, only24h }))
  }

  function renderCard(option: BasketOption) {
    const { preference, basket } = option
    const isChosen = preference === proposal.preference
    const missing = basket?.stops.length ? basket.unavailable.length : 0
    const closed = basket && closedInWords(basket, now)
    const total = basket?.stops.length ? <Text variant='heading'>{format.money(basket.total)}</Text> : null
    return (
      <Card
        key={preference}
        role='radio'
        aria-checked={isChosen}
        onPress={() => onChange(option)}
        style={[styles.card, isChosen && styles.chosen]}
      >
        <Row>
          <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone={isChosen ? 'green' : 'secondary'} />
          <Stack grow gap='none'>
            <Text variant='strong'>{t(`orders.preferences.${preference}`)}</Text>
            <Text variant='small' tone='secondary'>
              {summaryOf(option)}
            </Text>
            {closed ? (
              <Text variant='label' tone='red'>
                {closed}
              </Text>
            ) : null}
            {missing > 0 && (
              <Text variant='label' tone='amber'>
                {t('orders.basket.without', { count: missing })}
              </Text>
            )}
            {isLargeText && total}
          </Stack>
          {!isLargeText && total}
        </Row>
      </Card>
    )
  }

  return (
    <Stack role='radiogroup' aria-label={t('orders.preferences.title')} gap='sm'>
      {proposal.options.map(renderCard)}
    </Stack>
  )
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: { padding: 12 },
  chosen: { borderColor: colors.brand, backgroundColor: tones.green.tint },
}))
