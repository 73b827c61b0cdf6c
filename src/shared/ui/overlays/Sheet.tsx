import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactNode, useState } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { makeStyles, spacing } from '@/shared/theme'
import { useLargeText } from '../basics/useLargeText'
import { Stack } from '../layout/Stack'
import { SheetFrame, SheetTitle, useSheetPadding, type SheetBaseProps } from './SheetFrame'

interface SheetProps extends SheetBaseProps {
  tall?: boolean
  dragContent?: boolean
  /** Pinned under content that scrolls. With large text or a keyboard it would hide too much, so it scrolls too. */
  footer?: ReactNode
  /** Drawn at the app's root, so it cannot read a context that the screen provides. */
  children: ReactNode
}

export function Sheet({ visible, footer, children, ...frame }: SheetProps) {
  const styles = useStyles()
  const padding = useSheetPadding()
  const hasRoomForFooter = useKeyboardState(keyboard => Boolean(footer) && !keyboard.isVisible)
  const isPinned = !useLargeText() && hasRoomForFooter
  const [footerHeight, setFooterHeight] = useState(0)
  if (!visible) return null
  return (
    <SheetFrame {...frame}>
      <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
        {/* The library sizes a sheet by what scrolls in it, so the footer's room is left there. */}
        <Stack gap='sm' style={[padding, isPinned && { paddingBottom: footerHeight + spacing.sm }]}>
          <SheetTitle title={frame.title} onClose={frame.onClose} />
          <Stack>
            {children}
            {!isPinned && footer}
          </Stack>
        </Stack>
      </BottomSheetScrollView>
      {isPinned && (
        <Stack
          gap='sm'
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[padding, styles.footer]}
        >
          {footer}
        </Stack>
      )}
    </SheetFrame>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}))
