import { useState, type ReactNode } from 'react'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { spacing } from '@/shared/theme'
import { useLargeText } from '../basics/useLargeText'
import { useIsCovered } from '../overlays/useOverlay'
import { Footer } from './Footer'
import { ScreenFrame, useContentStyle, type FrameProps } from './ScreenFrame'
import { useBottomInset } from './useBottomInset'

interface FormScreenProps extends Pick<FrameProps, 'footer' | 'headerless'> {
  children: ReactNode
}

/** One column that keeps the focused field, its error line and the footer above the keyboard. */
export function FormScreen({ footer, headerless, children }: FormScreenProps) {
  const contentStyle = useContentStyle({ footer })
  const bottomInset = useBottomInset()
  const isCovered = useIsCovered()
  // With large text, a footer riding on the keyboard would leave no room for the field.
  const footerRides = !useLargeText() && !isCovered && Boolean(footer)
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <ScreenFrame headerless={headerless}>
      <KeyboardAwareScrollView
        enabled={!isCovered}
        bottomOffset={spacing.xxl + (footerRides ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView enabled={footerRides} offset={{ opened: bottomInset }}>
          <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  )
}
