import { fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import { WheelSheet } from '@/shared/ui/fields/WheelSheet'
import { linkNativeModule, PLATFORMS, runsOn } from './phone'

jest.mock('@/shared/ui/overlays/Sheet', () => ({ Sheet: ({ children }) => children }))
// The library picks its platform's component once, as it loads.
jest.mock('react-native-date-picker/src/DatePickerIOS', () => ({
  DatePickerIOS(props) {
    const name = require('react-native').Platform.OS === 'ios' ? 'DatePickerIOS' : 'DatePickerAndroid'
    const Picker = jest.requireActual(`react-native-date-picker/src/${name}`)[name]
    return <Picker {...props} />
  },
}))

const [SHOWN, PICKED] = ['2027-01-07T08:00:00.000Z', '2027-01-07T21:30:00.000Z']

describe.each(PLATFORMS)('on %s', os => {
  runsOn(os)

  it('the wheels run in UTC and give what they were turned to', () => {
    // The patch leaves iOS with the view alone.
    if (os === 'ios') NativeModules.RNDatePicker = null
    else linkNativeModule('RNDatePicker', {})
    const onPick = jest.fn()
    render(<WheelSheet visible title='Time' mode='time' initial={new Date(SHOWN)} onPick={onPick} onClose={() => {}} />)

    const wheels = screen.UNSAFE_getByType('RNDatePicker')
    expect(wheels.props).toMatchObject({ date: SHOWN, timeZoneOffsetInMinutes: '0' })
    const nativeEvent = os === 'ios' ? { timestamp: Date.parse(PICKED) } : { date: PICKED, id: wheels.props.id }
    fireEvent(wheels, 'change', { nativeEvent })
    fireEvent.press(screen.getByRole('button'))
    expect(onPick).toHaveBeenCalledWith(new Date(PICKED))
  })
})
