import { useWindowDimensions } from 'react-native'
import { IconCircle, type IconName, Stack, Text, useLargeText } from '@/shared/ui'

const SHORT_SCREEN = 700

interface StepHeadingProps {
  icon: IconName
  title: string
  hint: string
}

export function StepHeading({ icon, title, hint }: StepHeadingProps) {
  const isLargeText = useLargeText()
  const { height } = useWindowDimensions()
  return (
    <Stack align='center'>
      {!isLargeText && <IconCircle icon={icon} size={height < SHORT_SCREEN ? 96 : 160} />}
      <Text role='heading' variant='display' centered>
        {title}
      </Text>
      <Text tone='secondary' centered>
        {hint}
      </Text>
    </Stack>
  )
}
