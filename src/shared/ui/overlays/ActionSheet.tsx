import type { Action } from '../basics/Button'
import { useLargeText } from '../basics/useLargeText'
import { MenuRow, type MenuRowProps } from '../layout/MenuRow'
import { Stack } from '../layout/Stack'
import { Sheet } from './Sheet'
import type { SheetBaseProps } from './SheetFrame'

export type SheetAction = Action & Pick<MenuRowProps, 'hint' | 'tone' | 'disabled'>

interface ActionSheetProps extends SheetBaseProps {
  actions: readonly SheetAction[]
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  // Large rows lose their icons, and would run together.
  const isLargeText = useLargeText()
  return (
    <Sheet {...sheet}>
      <Stack gap='none'>
        {actions.map(({ label, onPress, ...row }, index) => (
          <MenuRow
            key={label}
            title={label}
            chevron={false}
            ruled={isLargeText && index < actions.length - 1}
            onPress={() => {
              sheet.onClose()
              onPress()
            }}
            {...row}
          />
        ))}
      </Stack>
    </Sheet>
  )
}
