import { useT } from '@/shared/i18n'
import { Icon } from '../basics/Icon'
import { Text } from '../basics/Text'
import { AlertCard } from './AlertCard'
import { Row } from './Stack'

interface DisclaimerProps {
  /** Turns the quiet line into a banner that can be closed. */
  onDismiss?: () => void
}

export function Disclaimer({ onDismiss }: DisclaimerProps) {
  const t = useT()
  if (onDismiss) return <AlertCard tone='blue' message={t('common.disclaimer')} onDismiss={onDismiss} />
  return (
    <Row align='flex-start'>
      <Icon name='information-outline' size={16} tone='secondary' />
      {/* It is often pinned, and must leave the screen to the text that it is about. */}
      <Text variant='caption' tone='secondary' maxFontSizeMultiplier={1.4}>
        {t('common.disclaimer')}
      </Text>
    </Row>
  )
}
