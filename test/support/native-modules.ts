// The libraries' own stand-ins. A test that needs more calls `jest.mock` itself.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// These ship none.
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: (_found, fail) => fail({ code: 2 }) }))
jest.mock('react-native-haptic-feedback', () => ({ trigger: () => {} }))
jest.mock('react-native-bootsplash', () => ({ hide: async () => {} }))
jest.mock('react-native-background-fetch', () => ({
  configure: async () => 2,
  registerHeadlessTask: () => {},
  finish: () => {},
}))
jest.mock('react-native-keychain', () => {
  let kept: { username: string; password: string } | false = false
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => kept,
    setGenericPassword: async (username: string, password: string) => (kept = { username, password }),
    resetGenericPassword: async () => !(kept = false),
  }
})
jest.mock('react-native-fs', () => require('../fakes/disk').disk.library)
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}))
