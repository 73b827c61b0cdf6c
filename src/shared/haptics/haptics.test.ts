import { readFileSync } from 'node:fs'
import { TurboModuleRegistry } from 'react-native'

// The library's own JavaScript runs here, over a fake of its native module.
jest.unmock('react-native-haptic-feedback')

const native = { trigger: jest.fn() }
const findModule = TurboModuleRegistry.getEnforcing
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name === 'RNHapticFeedback' ? native : findModule(name)))
const { playHaptic } = require('.')

const NATIVE_SOURCES = [
  'ios/RNHapticFeedback/RNHapticFeedback.mm',
  'android/src/main/java/com/mkuczera/haptic/vibrateFactory/VibrateFactory.java',
].map(file => readFileSync(`node_modules/react-native-haptic-feedback/${file}`, 'utf8'))

it.each(['tick', 'scanned'])(
  'plays for “%s” an effect that both platforms know, within the phone’s settings',
  event => {
    native.trigger.mockClear()
    playHaptic(event)
    const [[effect, options]] = native.trigger.mock.calls
    for (const source of NATIVE_SOURCES) expect(source).toContain(`"${effect}"`)
    expect(options).toEqual({ enableVibrateFallback: false, ignoreAndroidSystemSettings: false })
  },
)

it('lets a dose be ticked when the vibrator fails', () => {
  jest.spyOn(console, 'warn').mockImplementation()
  native.trigger.mockImplementation(() => {
    throw new Error('No vibrator')
  })
  expect(() => playHaptic('tick')).not.toThrow()
})
