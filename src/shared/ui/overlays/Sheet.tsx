import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { Stack } from '../layout/Stack'
import { SheetFrame, SheetTitle, useSheetPadding, type SheetBaseProps } from './SheetFrame'

interface SheetProps extends SheetBaseProps {
  tall?: boolean
  dragContent?: boolean
  /** Drawn at the app's root, so it cannot read a context that the screen provides. */
  children: ReactNode
}

export function Sheet({ visible, children, ...frame }: SheetProps) {
  const padding = useSheetPadding()
  if (!visible) return null
  return (
    <SheetFrame {...frame}>
      <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
        <Stack gap='sm' style={padding}>
          <SheetTitle title={frame.title} onClose={frame.onClose} />
          <Stack>{children}</Stack>
        </Stack>
      </BottomSheetScrollView>
    </SheetFrame>
  )
}
