import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme'
import { Button, type Action } from '../basics/Button'
import { Text } from '../basics/Text'
import { useLargeText } from '../basics/useLargeText'
import { Row } from './Stack'

interface SectionTitleProps {
  title: string
  action?: Action
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  // Dropped under a large title, a bare action would read as its second line.
  const isLargeText = useLargeText()
  return (
    <Row wrap justify='space-between' style={styles.row}>
      <Text role='heading' variant='heading'>
        {title}
      </Text>
      {action && <Button variant={isLargeText ? 'tinted' : 'text'} style={!isLargeText && styles.action} {...action} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  action: { marginVertical: -10, marginHorizontal: -spacing.sm },
})
