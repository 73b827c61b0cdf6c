import { EventEmitter } from 'node:events'
import type { Event } from '@notifee/react-native'
import { mapValues } from 'es-toolkit'
import type { Household } from '@/shared/records'
import { createFakeBackgroundFetch } from '../../fakes/background-fetch'
import type { FakePhone } from '../../fakes/notifee'

const NOTIFEE_EVENT = 'app.notifee.notification-event'

// Loaded once: these hold nothing that a process would lose, or, as storage does, only what it would keep.
const lasting = [
  '@react-native-async-storage/async-storage',
  '@react-navigation/native',
  '@sklyanka/core',
  '@tanstack/react-query',
  '@/shared/theme',
  'axios',
  'date-fns/format',
  'es-toolkit',
  'es-toolkit/compat',
  'react',
  'zod',
].map(name => [name, require(name)] as const)
const [reactNative, ui, navigation] = ['react-native', '@/shared/ui', '@/shared/navigation'].map(name => require(name))

/** What the person would see of the app. */
export interface Screens {
  visits: [screen: string, params?: object][]
  toasts: string[]
  questions: { title: string; message: string; answer: (isYes: boolean) => void }[]
}

/** Starts the app's reminder services afresh, as the phone does: no screen, no token and no network. */
export function startAppProcess(phone: FakePhone, screens: Screens, startedByRun?: string) {
  const nativeEvents = new EventEmitter()
  const headlessTasks = new Map<string, () => (data: object) => Promise<void>>()
  const addListener = (name: string, listener: () => void) => {
    nativeEvents.on(name, listener)
    return { remove: () => nativeEvents.off(name, listener) }
  }
  const AppState = { currentState: 'background', addEventListener: addListener }
  const { runs, native: backgroundFetch } = createFakeBackgroundFetch(phone.os)
  runs.running = startedByRun

  let callsLeft = Infinity
  const notifee = mapValues(phone.native as Record<string, unknown>, (member, name) =>
    typeof member === 'function' && name !== 'getConstants'
      ? (...args: unknown[]) => (callsLeft-- > 0 ? member(...args) : new Promise(() => {}))
      : member,
  )

  jest.resetModules()
  for (const [name, loaded] of lasting) jest.doMock(name, () => loaded)
  jest.doMock('react-native', () => ({
    __proto__: reactNative,
    AppState,
    Platform: { ...reactNative.Platform, OS: phone.os },
    AppRegistry: { registerHeadlessTask: headlessTasks.set.bind(headlessTasks) },
    NativeModules: { NotifeeApiModule: notifee },
    TurboModuleRegistry: { getEnforcing: (name: string) => (name === 'NotifeeApiModule' ? notifee : backgroundFetch) },
    NativeEventEmitter: class {
      addListener = addListener
      removeAllListeners = (name: string) => nativeEvents.removeAllListeners(name)
    },
  }))
  jest.dontMock('@notifee/react-native')
  // Jest resolves every import as for iOS.
  jest.doMock('@/shared/notifications/library', () =>
    phone.os === 'android'
      ? require('@/shared/notifications/library.android')
      : jest.requireActual('@/shared/notifications/library'),
  )
  jest.dontMock('react-native-background-fetch')
  jest.doMock('react-native-localize', () => ({
    getTimeZone: () => phone.zone,
    findBestLanguageTag: () => ({ languageTag: 'en' }),
  }))
  jest.doMock('@/shared/ui', () => ({
    ...ui,
    showToast: (message: string) => screens.toasts.push(message),
    confirm: question => new Promise(answer => screens.questions.push({ ...question, answer })),
  }))
  jest.doMock('@/shared/navigation', () => ({
    ...navigation,
    navigate: (screen: string, params?: object) => screens.visits.push(params ? [screen, params] : [screen]),
  }))

  const modules = {
    ...(require('@/shared/api') as typeof import('@/shared/api')),
    ...(require('@/shared/background') as typeof import('@/shared/background')),
    ...(require('@/shared/i18n') as typeof import('@/shared/i18n')),
    ...(require('@/shared/notifications') as typeof import('@/shared/notifications')),
    ...(require('@/shared/records') as typeof import('@/shared/records')),
    ...(require('@/shared/session') as typeof import('@/shared/session')),
    ...(require('@/entities/schedule') as typeof import('@/entities/schedule')),
    ...(require('@/entities/verdict') as typeof import('@/entities/verdict')),
    ...(require('@/features/reminders') as typeof import('@/features/reminders')),
    ...(require('@/entities/dose/model/answers') as typeof import('@/entities/dose/model/answers')),
    ...(require('@/features/manage-schedule/model/changes') as typeof import('@/features/manage-schedule/model/changes')),
  }
  modules.api.defaults.adapter = () => Promise.reject(new (require('axios').AxiosError)('Network Error'))
  let ownHousehold: Household | undefined
  const reminders = modules.startReminders()
  modules.startSession({
    account: [reminders.account, { start: account => void (ownHousehold = account.ownHousehold) }],
    household: [reminders.household],
  })
  modules.startNotifications()
  modules.startBackgroundRuns(modules.currentAccount)

  return {
    ...modules,
    /** In a process that has only just started, wait for `currentAccount` first. */
    get household() {
      return ownHousehold!
    },
    runs,
    runTask: ({ name, data }: { name: string; data: object }) => headlessTasks.get(name)?.()(data),
    /** No call to Notifee after this many reaches the phone, or returns. */
    diesAfter: (calls: number) => void (callsLeft = calls),
    isOpen: () => AppState.currentState === 'active',
    setState(state: 'active' | 'background') {
      AppState.currentState = state
      nativeEvents.emit('change', state)
    },
    async receive(event: Event) {
      if (AppState.currentState === 'active') nativeEvents.emit(NOTIFEE_EVENT, event)
      else if (phone.os === 'ios') nativeEvents.emit(`${NOTIFEE_EVENT}-background`, event)
      else await headlessTasks.get(NOTIFEE_EVENT)!()(event)
    },
    startRun(run: { taskId: string; timeout: boolean }) {
      if (phone.os === 'ios') nativeEvents.emit('fetch', run)
      else void headlessTasks.get('BackgroundFetch')!()(run)
    },
  }
}

export type AppProcess = ReturnType<typeof startAppProcess>
