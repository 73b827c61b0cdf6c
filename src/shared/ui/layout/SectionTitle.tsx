import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme'
import { Button, type Action } from '../basics/Button'
import { Text } from '../basics/Text'
import { Row } from './Stack'

interface SectionTitleProps {
  title: string
  action?: Action
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <Row wrap justify='space-between' style={styles.row}>
      <Text role='heading' variant='heading'>
        {title}
      </Text>
      {action && <Button variant='text' style={styles.action} {...action} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  action: { marginVertical: -10, marginHorizontal: -spacing.sm },
})
