import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { Badge, Row } from '@/shared/ui'
import { useProductGroup } from '../model/known-groups'

interface DispensingBadgeProps {
  productId: string | undefined
  /** Also says that no prescription is needed. */
  always?: boolean
}

/** "Prescription only", where the register says so. Where it says nothing, so does this. */
export function DispensingBadge({ productId, always }: DispensingBadgeProps) {
  const t = useT()
  const dispensing = useProductGroup(productId)?.dispensing
  const isFree = dispensing === 'over_the_counter'
  if (!dispensing || (isFree && !always)) return null
  return (
    <Row style={styles.apart}>
      <Badge
        slim
        variant='tinted'
        tone={isFree ? 'grey' : 'blue'}
        icon={isFree ? undefined : 'prescription'}
        label={t(`reference.dispensing.${dispensing}`)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ apart: { marginTop: spacing.xs } })
