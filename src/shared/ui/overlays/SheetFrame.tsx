import { BottomSheetModal } from '@gorhom/bottom-sheet'
import { createContext, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStore, useStore, type StoreApi } from 'zustand'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { IconButton } from '../basics/IconButton'
import { Text } from '../basics/Text'
import { Row } from '../layout/Stack'
import { Coverable } from './Coverable'
import { Backdrop, Background, Handle } from './SheetParts'
import { hideToast } from './toast'
import { useOverlay } from './useOverlay'

export interface SheetBaseProps {
  visible: boolean
  onClose: () => void
  title: string
}

export const InSheetContext = createContext(false)

const TALL = ['90%']
const SLIDE = { duration: 250 }

interface SheetFrameProps extends Omit<SheetBaseProps, 'visible'> {
  /** A fixed height, for content that changes as one types. Otherwise the sheet fits its content. */
  tall?: boolean
  /** False where the content has drags of its own, as a picker's wheels do. */
  dragContent?: boolean
  children: ReactNode
}

/** Slides in when mounted. Once unmounted, the library slides its last content out. */
export function SheetFrame({ title, onClose, tall, dragContent = true, children }: SheetFrameProps) {
  const { top } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const modal = useRef<BottomSheetModal>(null)
  const presented = useRef<BottomSheetModal>(null)
  const overlayId = useOverlay(onClose)

  // The library's portal passes children on a moment late, and a controlled input then loses keystrokes.
  const [content] = useState(() => createStore<Content>(() => ({ title, onClose, children })))
  useLayoutEffect(() => content.setState({ title, onClose, children }), [title, onClose, children, content])

  useEffect(() => {
    // A toast would cover the sheet's buttons.
    hideToast()
    content.setState({ isLeaving: false })
    presented.current = modal.current
    presented.current?.present()
    return () => content.setState({ isLeaving: true })
  }, [content])

  // Unmounted before its slide began, a sheet still opens.
  const handleChange = (index: number) => index >= 0 && content.getState().isLeaving && presented.current?.dismiss()

  // The end of a slide that began by unmounting must not close a sheet opened since.
  const handleDismiss = () => !content.getState().isLeaving && onClose()

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior='push'
      topInset={top}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={height - top - spacing.xl}
      enableContentPanningGesture={dragContent}
      keyboardBlurBehavior='restore'
      animationConfigs={SLIDE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <LiveContent content={content} overlayId={overlayId} />
    </BottomSheetModal>
  )
}

type Content = Pick<SheetFrameProps, 'title' | 'onClose' | 'children'> & { isLeaving?: boolean }

function LiveContent({ content, overlayId }: { content: StoreApi<Content>; overlayId: string }) {
  const { title, onClose, children, isLeaving } = useStore(content)
  return (
    <Coverable
      overlayId={overlayId}
      role='dialog'
      aria-label={title}
      aria-hidden={isLeaving}
      onAccessibilityEscape={onClose}
      style={isLeaving && styles.leaving}
    >
      <InSheetContext value>{children}</InSheetContext>
    </Coverable>
  )
}

export function SheetTitle({ title, onClose }: Omit<SheetBaseProps, 'visible'>) {
  const t = useT()
  return (
    <Row justify='space-between'>
      <Text role='heading' variant='heading' numberOfLines={4} style={styles.title}>
        {title}
      </Text>
      <IconButton icon='close' tone='grey' label={t('common.close')} onPress={() => onClose()} style={styles.close} />
    </Row>
  )
}

export function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: spacing.gutter, paddingBottom: useSafeAreaInsets().bottom + spacing.md }
}

const styles = StyleSheet.create({
  // A second tap while the sheet slides out must not repeat its action.
  leaving: { pointerEvents: 'none' },
  title: { paddingVertical: spacing.sm },
  close: { alignSelf: 'flex-start', marginRight: -10 },
})
