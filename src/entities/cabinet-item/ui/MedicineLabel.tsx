import { itemName, type MedicineFacts, type PhotoRef } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Photo, usePhotoUri } from '@/entities/photo'
import type { Tone } from '@/shared/theme'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'
import { describeMedicine } from '../model/describe'
import { FormIcon } from './FormIcon'

interface MedicineLabelProps {
  medicine: MedicineFacts
  /** Takes the icon's place once it is on this phone. */
  photo?: PhotoRef
  tone?: Tone
  /** In a list, long wordings are cut short. */
  brief?: boolean
  children?: ReactNode
}

export function MedicineLabel({ medicine, photo, tone, brief, children }: MedicineLabelProps) {
  const isLargeText = useLargeText()
  const description = describeMedicine(medicine)
  const hasPhoto = usePhotoUri(photo) !== undefined
  return (
    <Row align='flex-start' style={styles.label}>
      {hasPhoto && <Photo photo={photo} style={styles.photo} />}
      {!hasPhoto && !isLargeText && <FormIcon form={medicine.form} tone={tone} size={48} />}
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
  photo: { width: 48, height: 48 },
  words: { alignSelf: 'center' },
})
