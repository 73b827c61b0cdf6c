import type { CartPreference } from '@/entities/cart'
import { useFormat, useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Card, Icon, Row, Stack, Text, useLargeText } from '@/shared/ui'
import type { BasketOption } from '../model/useBaskets'
import { tripInWords } from '../model/wording'

interface PreferenceCardsProps {
  options: readonly BasketOption[]
  value: CartPreference
  onChange: (option: BasketOption) => void
}

/** Each way to fill the cart, with what it costs and how far it leads. */
export function PreferenceCards({ options, value, onChange }: PreferenceCardsProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const isLargeText = useLargeText()

  function renderCard(option: BasketOption) {
    const { preference, basket } = option
    const isChosen = preference === value
    const missing = basket?.stops.length ? basket.unavailable.length : 0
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
              {basket ? tripInWords(basket) : t('orders.basket.needsOrigin')}
            </Text>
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
      {options.map(renderCard)}
    </Stack>
  )
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: { padding: 12 },
  chosen: { borderColor: colors.brand, backgroundColor: tones.green.tint },
}))
