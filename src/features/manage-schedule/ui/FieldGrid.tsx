import { Children, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Row } from '@/shared/ui'

const NARROWEST_FIELD = 150

interface FieldGridProps {
  children: ReactNode
}

/** Short fields, two in a row where they fit. */
export function FieldGrid({ children }: FieldGridProps) {
  const { fontScale } = useWindowDimensions()
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_FIELD * fontScale }
  return (
    <Row wrap align='flex-start'>
      {Children.map(children, child => child && <View style={cell}>{child}</View>)}
    </Row>
  )
}
