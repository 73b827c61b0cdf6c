import type { Action } from '../basics/Button'
import { MenuRow, type MenuRowProps } from '../layout/MenuRow'
import { Stack } from '../layout/Stack'
import { Sheet } from './Sheet'
import type { SheetBaseProps } from './SheetFrame'

export type SheetAction = Action & Pick<MenuRowProps, 'hint' | 'tone' | 'disabled'>

interface ActionSheetProps extends SheetBaseProps {
  actions: readonly SheetAction[]
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <Stack gap='none'>
        {actions.map(({ label, onPress, ...row }) => (
          <MenuRow
            key={label}
            title={label}
            chevron={false}
            ruled={false}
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
