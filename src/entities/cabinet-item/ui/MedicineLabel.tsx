import { itemName, type MedicineFacts, type PhotoRef } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'
import { describeMedicine } from '../model/describe'
import { MedicineImage } from './MedicineImage'

interface MedicineLabelProps {
  medicine: MedicineFacts
  photo?: PhotoRef
  /** In a list, long wordings are cut short. */
  brief?: boolean
  children?: ReactNode
}

export function MedicineLabel({ medicine, photo, brief, children }: MedicineLabelProps) {
  const isLargeText = useLargeText()
  const description = describeMedicine(medicine)
  return (
    <Row align='flex-start' style={styles.label}>
      {!isLargeText && <MedicineImage medicine={medicine} photo={photo} />}
      <Stack grow gap='none' style={styles.words}>
        <Text variant={brief ? 'strong' : 'heading'} numberOfLines={brief ? 3 : undefined}>
          {itemName(medicine)}
        </Text>
        {description ? (
          <Text variant='small' tone='secondary' numberOfLines={brief ? 2 : undefined}>
            {description}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { gap: 12 },
  words: { alignSelf: 'center' },
})
