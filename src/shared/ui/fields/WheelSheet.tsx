import { useState } from 'react'
import { StyleSheet } from 'react-native'
import DatePicker from 'react-native-date-picker'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { Button } from '../basics/Button'
import { Sheet } from '../overlays/Sheet'
import type { SheetBaseProps } from '../overlays/SheetFrame'

interface WheelSheetProps extends SheetBaseProps {
  mode: 'date' | 'time'
  initial: Date
  minimumDate?: Date
  maximumDate?: Date
  onPick: (date: Date) => void
}

/**
 * The platform's date or time wheels, inline in our own sheet: the library's patch disables its modal.
 * They run in UTC, because after travel Hermes keeps the old zone and would disagree with the wheels.
 */
export function WheelSheet({ visible, ...wheels }: WheelSheetProps) {
  return (
    <Sheet visible={visible} title={wheels.title} onClose={wheels.onClose} dragContent={false}>
      <Wheels {...wheels} />
    </Sheet>
  )
}

function Wheels({ title, initial, onPick, onClose, ...picker }: Omit<WheelSheetProps, 'visible'>) {
  const t = useT()
  const { colors, isDark } = useTheme()
  const [date, setDate] = useState(initial)
  const [isSpinning, setIsSpinning] = useState(false)

  const handleDone = () => {
    onPick(date)
    onClose()
  }

  return (
    <>
      <DatePicker
        aria-label={title}
        date={date}
        onDateChange={setDate}
        onStateChange={state => setIsSpinning(state === 'spinning')}
        locale={t('common.pickerLocale')}
        timeZoneOffsetInMinutes={0}
        is24hourSource='locale'
        theme={isDark ? 'dark' : 'light'}
        dividerColor={colors.brand}
        style={styles.wheels}
        {...picker}
      />
      <Button size='large' label={t('common.done')} disabled={isSpinning} onPress={handleDone} />
    </>
  )
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } })
