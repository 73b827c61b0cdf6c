import { NativeModules, Platform } from 'react-native'

export const PLATFORMS = ['android', 'ios'] as const

export function runsOn(os: (typeof PLATFORMS)[number]) {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os))
  afterEach(() => void jest.restoreAllMocks())
}

/** Gives a library's own JavaScript its native module. Call it before the library is first required. */
export function linkNativeModule<Module extends object>(name: string, module: Module) {
  NativeModules[name] = Object.assign(module, { addListener() {}, removeListeners() {} })
  return module
}
