import { Icon, type IconName } from '../basics/Icon'
import { Text } from '../basics/Text'
import { useLargeText } from '../basics/useLargeText'
import { Row } from './Stack'

interface FactLineProps {
  icon: IconName
  tone?: 'secondary' | 'amber' | 'red'
  text: string
}

export function FactLine({ icon, tone = 'secondary', text }: FactLineProps) {
  return (
    <Row align='flex-start'>
      {!useLargeText() && <Icon name={icon} size={20} tone={tone} />}
      <Text variant='small' tone={tone}>
        {text}
      </Text>
    </Row>
  )
}
