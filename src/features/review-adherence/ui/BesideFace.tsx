import type { MedicineHistory } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { DoseFace } from '@/entities/dose'
import { Row, Stack, useLargeText } from '@/shared/ui'

interface BesideFaceProps {
  medicine: MedicineHistory
  children: ReactNode
}

export function BesideFace({ medicine, children }: BesideFaceProps) {
  return (
    <Row align='flex-start'>
      {!useLargeText() && <DoseFace dose={medicine} />}
      <Stack grow>{children}</Stack>
    </Row>
  )
}
