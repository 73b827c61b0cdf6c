import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { createContext, useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useT } from '@/shared/i18n'
import { makeStyles, spacing } from '@/shared/theme'
import { IconButton } from '../basics/IconButton'
import { Text } from '../basics/Text'
import { Row } from '../layout/Stack'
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
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const modal = useRef<BottomSheetModal>(null)
  useOverlay(onClose)
  useEffect(() => modal.current?.present(), [])

  // The end of a slide that began by unmounting must not close a sheet opened since.
  const handleDismiss = () => modal.current && onClose()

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
      onDismiss={handleDismiss}
    >
      <View role='dialog' aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
        <InSheetContext value>{children}</InSheetContext>
      </View>
    </BottomSheetModal>
  )
}

export function SheetTitle({ title, onClose }: Omit<SheetBaseProps, 'visible'>) {
  const t = useT()
  const styles = useStyles()
  return (
    <Row justify='space-between'>
      <Text role='heading' variant='heading' numberOfLines={4}>
        {title}
      </Text>
      <IconButton icon='close' tone='grey' label={t('common.close')} onPress={() => onClose()} style={styles.close} />
    </Row>
  )
}

export function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: spacing.gutter, paddingBottom: useSafeAreaInsets().bottom + spacing.md }
}

// The library's own parts announce themselves in English, so these stay silent beside our Close button.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <View aria-hidden style={useStyles().backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  )
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

function Handle() {
  return <View style={useStyles().handle} />
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dialog: { flex: 1 },
  close: { alignSelf: 'flex-start', marginRight: -10 },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
}))
