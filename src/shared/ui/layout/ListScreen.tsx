import type { ReactElement, ReactNode } from 'react'
import { FlatList, Keyboard, type FlatListProps } from 'react-native'
import { ScreenFrame, useContentStyle, type FrameProps } from './ScreenFrame'
import { Stack } from './Stack'

interface ListScreenProps<Item>
  extends FrameProps, Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'ListEmptyComponent'> {
  /** Scrolls away with the list, unlike `top`. */
  header?: ReactNode
  /** Fills the screen while there are no rows: an empty, loading, error or offline state. */
  empty?: ReactElement | null
  /** The room between rows; 0 for ruled ones. */
  gap?: number
}

export function ListScreen<Item>({
  top,
  footer,
  headerless,
  padded,
  header,
  empty,
  gap = 12,
  contentContainerStyle,
  ...list
}: ListScreenProps<Item>) {
  const frame = { top, footer, headerless, padded }
  const contentStyle = useContentStyle(frame)
  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps='handled'
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={[contentStyle, { gap }, contentContainerStyle]}
        ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
        ListEmptyComponent={empty}
        {...list}
      />
    </ScreenFrame>
  )
}
