import { RECORD_KINDS } from '@sklyanka/core'
import { act, render, screen } from '@testing-library/react-native'
import { pick } from 'es-toolkit'
import { AppRegistry } from 'react-native'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { SAMPLE_RECORDS } from '../support/record-samples'

// The browser preview swaps the libraries for their web versions. Here the app starts from `index.js` on their phone code.

jest.mock('@maplibre/maplibre-react-native', () => new Proxy({}, { get: (_, name) => name }))
// Metro takes this library's source, and Jest would take its build.
jest.mock('react-native-camera-kit', () => require('react-native-camera-kit/src'))
jest.mock('react-native-camera-kit/src/specs/NativeCameraKitModule', () => ({}))

const { cabinet, prescriptions, schedules } = SAMPLE_RECORDS
const PARAMS = {
  LimitEdit: { limitId: SAMPLE_RECORDS.limits.id },
  CareAlert: { personId: 'unknown' },
  CheckResult: { checkId: 'unknown' },
  ItemEdit: { itemId: cabinet.id },
  Monograph: { productId: 'unknown' },
  PackEntry: {},
  PhotoViewer: { photos: [{ kind: 'prescriptions', recordId: prescriptions.id, id: 'photo' }], index: 0 },
  Prescription: { prescriptionId: prescriptions.id },
  ScanSummary: { packs: [{ itemId: cabinet.id, wasAtHome: false }] },
  ScheduleEditor: { scheduleId: schedules.id },
}

const server = createFakeServer()
const errors: unknown[] = []
const settle = () => act(() => jest.advanceTimersByTimeAsync(200))

/** A browser draws these, a stray 0 included. A phone does not. */
const textOutsideText = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(({ children }) =>
    children.filter(child => typeof child === 'string'),
  )

/** The fakes need these, so they are hidden only while the app and its libraries load. */
function loadWithoutNodeGlobals() {
  const names = ['Buffer', 'crypto', 'structuredClone', 'ReadableStream', 'MessageChannel', 'FinalizationRegistry']
  const hidden = pick(Object.getOwnPropertyDescriptors(globalThis), names)
  for (const name of names) Reflect.deleteProperty(globalThis, name)
  require('../../index')
  require('@/shared/pdf/render')
  Object.defineProperties(globalThis, hidden)
}

it('starts as on a phone and draws every screen, for a guest and with records', async () => {
  jest.useFakeTimers()
  jest.spyOn(console, 'warn').mockImplementation()
  jest.spyOn(console, 'error').mockImplementation((...told) => /act\(/.test(told[0]) || errors.push(told))
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  loadWithoutNodeGlobals()
  const { navigate, navigationRef } = require('@/shared/navigation')
  const { stackScreens } = require('@/app/navigation/screens')
  const { signInTo } = require('../support/sign-in')
  routeThroughFake(require('@/shared/api').api, server)

  async function visit(name: string) {
    act(() => navigate(name, PARAMS[name]))
    await settle()
    expect([navigationRef.getCurrentRoute().name, textOutsideText(), errors]).toEqual([name, [], []])
    act(() => navigate('More'))
  }

  const App = register.mock.lastCall![1]()
  render(<App />)
  await settle()
  expect(screen.getByRole('button', { name: 'Skip' })).toBeTruthy()
  require('@/features/first-run').finishFirstRun()
  await settle()
  for (const name of ['Home', 'Today', 'Cabinet', 'SignIn']) await visit(name)

  const { ownHousehold } = await signInTo(server)
  await ownHousehold.commitChanges(RECORD_KINDS.map(kind => ({ kind, save: SAMPLE_RECORDS[kind] })))
  const signedInScreens = Object.keys(stackScreens).filter(name => name !== 'SignIn')
  for (const name of ['Home', 'Today', 'Cabinet', 'More', ...signedInScreens]) await visit(name)
})
