import type { DatePickerProps } from 'react-native-date-picker'

/** The browser's own date or time input in place of the wheels. Like them, it keeps within its bounds. */
export default function DatePicker({
  date,
  mode,
  minimumDate,
  maximumDate,
  theme,
  onDateChange,
  ...rest
}: DatePickerProps) {
  const offsetMs = (rest.timeZoneOffsetInMinutes ?? -date.getTimezoneOffset()) * 60_000
  const [day, time] = new Date(date.getTime() + offsetMs).toISOString().slice(0, 16).split('T')

  const handleChange = (typed: string) => {
    const picked = Date.parse(mode === 'time' ? `${day}T${typed}Z` : `${typed}T${time}Z`) - offsetMs
    if (Number.isNaN(picked)) return
    const bounded = Math.min(Math.max(picked, minimumDate?.getTime() ?? picked), maximumDate?.getTime() ?? Infinity)
    onDateChange?.(new Date(bounded))
  }

  return (
    <input
      type={mode === 'time' ? 'time' : 'date'}
      aria-label={rest['aria-label']}
      defaultValue={mode === 'time' ? time : day}
      onChange={event => handleChange(event.target.value)}
      style={{ ...inputStyle, colorScheme: theme }}
    />
  )
}

const inputStyle = {
  alignSelf: 'center',
  margin: '24px 0',
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 8,
  font: '24px Roboto, sans-serif',
}
