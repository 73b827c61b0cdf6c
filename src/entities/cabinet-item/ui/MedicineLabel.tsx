import { itemName, type MedicineFacts } from '@sklyanka/core'
import type { ReactNode } from 'react'
import type { Tone } from '@/shared/theme'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'
import { describeMedicine } from '../model/describe'
import { FormIcon } from './FormIcon'

interface MedicineLabelProps {
  medicine: MedicineFacts
  tone?: Tone
  /** In a list, long wordings are cut short. */
  brief?: boolean
  children?: ReactNode
}

export function MedicineLabel({ medicine, tone, brief, children }: MedicineLabelProps) {
  const isLargeText = useLargeText()
  const description = describeMedicine(medicine)
  return (
    <Row gap='md'>
      {!isLargeText && <FormIcon form={medicine.form} tone={tone} size={48} />}
      <Stack grow gap='none'>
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
