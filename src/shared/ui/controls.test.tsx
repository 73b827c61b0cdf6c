import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ComponentType } from 'react'
import { useForm } from 'react-hook-form'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated'
import { openPhoneState } from '@/shared/storage'
import {
  Button,
  choose,
  confirm,
  Coverable,
  FormDateField,
  showToast,
  Stepper,
  TimeField,
  UiHosts,
  useDiscardGuard,
} from '.'

const Routes = createNativeStackNavigator()
const navigation = createNavigationContainerRef<{ List: undefined; Form: undefined }>()
const List = () => null

function open(Form: ComponentType) {
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <BottomSheetModalProvider>
        <Coverable>
          <Routes.Navigator>
            <Routes.Screen name='List' component={List} />
            <Routes.Screen name='Form' component={Form} />
          </Routes.Navigator>
        </Coverable>
      </BottomSheetModalProvider>
      <UiHosts />
    </NavigationContainer>,
    { wrapper: GestureHandlerRootView },
  )
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }))
  await act(() => jest.advanceTimersByTimeAsync(100))
}

const turnWheelsTo = (instant: string) =>
  fireEvent(screen.UNSAFE_getByProps({ timeZoneOffsetInMinutes: 0 }), 'dateChange', new Date(instant))

beforeAll(async () => {
  await openPhoneState()
  jest.useFakeTimers()
  // The sheet library passes dependency lists that only the web needs, and Reanimated warns of each.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error })
})

it('steps by tenths without drift, and stops at its limit', async () => {
  const onChange = jest.fn()
  open(() => <Stepper label='Dose' value={0.2} step={0.1} min={0.2} onChange={onChange} />)
  await press('Increase: Dose')
  await press('Decrease: Dose')
  expect(onChange.mock.calls).toEqual([[0.3]])
})

it('gives the time on the wheels only after Done', async () => {
  const onChange = jest.fn()
  open(() => <TimeField label='Time' value='08:00' onChange={onChange} />)
  await press('Time: 08:00')
  turnWheelsTo('2025-01-15T00:30Z')
  expect(onChange).not.toHaveBeenCalled()
  await press('Done')
  expect(onChange.mock.calls).toEqual([['00:30']])
})

it('keeps a date within its bounds, and clears it without falling back to the default', async () => {
  open(function Form() {
    const { control } = useForm({ defaultValues: { end: '2027-03-01' } })
    return <FormDateField clearable control={control} name='end' label='End' max='2027-12-31' />
  })
  await press('End: 1 March 2027')
  turnWheelsTo('2028-01-01T12:00Z')
  await press('Done')
  expect(screen.getByText('31 December 2027')).toBeOnTheScreen()
  await press('Clear: End')
  expect(screen.queryByText(/2027/)).toBeNull()
})

it('asks questions one at a time, each with its own answer', async () => {
  const answers = Promise.all([
    confirm({ title: 'First?' }),
    choose({ title: 'Second?', choices: [{ value: 'keep', label: 'Keep' }] }),
  ])
  open(List)
  expect(screen.queryByText('Second?')).toBeNull()
  await press('Cancel')
  await press('Keep')
  expect(await answers).toEqual([false, 'keep'])
})

it('says so when Undo fails', async () => {
  showToast('Deleted', { onUndo: () => Promise.reject(new Error('The disk is full')) })
  open(List)
  await press('Undo')
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen()
})

describe('a form with unsaved changes', () => {
  function Form() {
    const leave = useDiscardGuard(true)
    return (
      <>
        <Button label='Back' onPress={navigation.goBack} />
        <Button label='Save' onPress={leave} />
      </>
    )
  }

  it.each([
    [['Back', 'Keep editing'], 'Form'],
    [['Back', 'Keep editing', 'Back', 'Discard'], 'List'],
    [['Save'], 'List'],
  ])('after %j shows the %s', async (buttons, route) => {
    open(Form)
    for (const name of buttons) await press(name)
    expect(navigation.getCurrentRoute()?.name).toBe(route)
  })
})

it('keeps a screen reader within the topmost sheet or dialog', async () => {
  const reachable = () =>
    ['Time: 08:00', 'Done', 'Continue'].filter(name => screen.queryByRole('button', { name }) !== null)
  open(() => <TimeField label='Time' value='08:00' onChange={jest.fn()} />)
  await press('Time: 08:00')
  expect(reachable()).toEqual(['Done'])
  act(() => void confirm({ title: 'Sure?' }))
  expect(reachable()).toEqual(['Continue'])
  await press('Continue')
  await press('Done')
  expect(reachable()).toEqual(['Time: 08:00'])
})
