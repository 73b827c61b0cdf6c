import { Icon, type IconName, Row, Text } from '@/shared/ui'

interface FactLineProps {
  icon: IconName
  tone?: 'secondary' | 'amber' | 'red'
  text: string
}

export function FactLine({ icon, tone = 'secondary', text }: FactLineProps) {
  return (
    <Row align='flex-start'>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant='small' tone={tone}>
        {text}
      </Text>
    </Row>
  )
}
