import { CATALOGUE, firstLettersOf } from '../catalogue'
import type { Scenes } from '../scene'

const askForCode = (address: string) => [{ type: address, into: 'account.email.label' }, 'account.getCode']

const AN_EXPORT = 'test/fixtures/export-format-1.zip'
const picking = (file: string) => ({ file, through: 'transfer.import.choose' })

const simpleMode = (...person: RegExp[]) => ({
  screen: 'Settings',
  steps: ['simple.title', ...person, 'simple.enter.confirm'],
})

export const frameScenes: Scenes = {
  'first-run': { chapter: 'firstRun' },
  'first-run-second': { chapter: 'firstRun', steps: ['firstRun.next'] },
  'first-run-third': { chapter: 'firstRun', steps: ['firstRun.next'] },
  'sign-in': { chapter: 'guest', screen: 'SignIn' },
  'sign-in-offline': { chapter: 'guest', screen: 'SignIn', network: 'offline', steps: askForCode('new@example.com') },
  'sign-in-code': { chapter: 'guest', screen: 'SignIn', steps: askForCode('new@example.com') },
  consent: { chapter: 'undecided', screen: 'SignIn' },
  'home-no-consent': { chapter: 'undecided', screen: 'Home' },
  'sync-no-consent': { chapter: 'undecided', screen: 'SyncStatus' },

  'home-guest': { chapter: 'guest', screen: 'Home' },
  home: { screen: 'Home' },
  'home-create': { screen: 'Home', steps: [/^(Добавить|Add new)$/] },
  'home-search': {
    screen: 'Home',
    steps: [{ type: firstLettersOf(CATALOGUE.packs.approved.product.tradeName), into: 'home.search.label' }],
  },
  'home-troubles': { chapter: 'troubles', screen: 'Home' },
  'home-long': { chapter: 'longNames', screen: 'Home' },

  more: { screen: 'More' },
  about: { screen: 'About' },
  'about-offline': { screen: 'About', network: 'offline' },
  privacy: { screen: 'Privacy' },
  licences: { screen: 'Licences', steps: [/^@gorhom/] },
  settings: { screen: 'Settings' },
  'settings-simple': { screen: 'Settings', steps: ['simple.title', /^Мама/] },
  'simple-not-loaded': { chapter: 'notLoaded', ...simpleMode() },
  'simple-empty': { chapter: 'newcomer', ...simpleMode() },
  'simple-waiting': simpleMode(/^Мама/),
  'simple-due': simpleMode(/^(Я|Me)$/),
  'simple-recall': { chapter: 'troubles', ...simpleMode(/^Мама/) },
  'simple-long': { chapter: 'longNames', ...simpleMode(/^Двоюродная/) },
  'simple-undo': {
    chapter: 'member',
    screen: 'Settings',
    steps: [...simpleMode(/^Валентина/).steps, 'today.take', 'simple.undo.label'],
  },
  'settings-theme': { screen: 'Settings', steps: ['settings.theme'] },
  'settings-city': { screen: 'Settings', steps: ['pharmacy.city.title'] },
  'settings-delete': { screen: 'Settings', steps: ['settings.deleteAccount.title'] },
  notifications: { screen: 'ReminderSettings' },
  'notifications-refused': { screen: 'ReminderSettings', phoneSettings: { notifications: false, battery: false } },
  'notifications-autostart': { screen: 'ReminderSettings', phoneSettings: { autostart: false, doNotDisturb: false } },
  'first-reminder-names': { screen: 'Today', firstReminder: true },
  'first-reminder-phone': {
    screen: 'Today',
    firstReminder: true,
    phoneSettings: { autostart: false, doNotDisturb: false, exactAlarms: false },
    steps: ['reminders.names.shown'],
  },

  'home-not-loaded': { chapter: 'notLoaded', screen: 'Home' },
  'today-not-loaded': { chapter: 'notLoaded', screen: 'Today' },
  'sync-not-loaded': { chapter: 'notLoaded', screen: 'SyncStatus' },
  sync: { screen: 'SyncStatus' },
  'sync-offline': { screen: 'SyncStatus', network: 'offline', steps: ['sync.syncNow'] },
  'deleted-empty': { chapter: 'newcomer', screen: 'RecentlyDeleted' },
  deleted: { chapter: 'troubles', screen: 'RecentlyDeleted' },
  transfer: { screen: 'Transfer' },
  'import-checked': { screen: 'Transfer', steps: [picking(AN_EXPORT)] },
  'import-refused': { screen: 'Transfer', steps: [picking('app.json')] },
  'import-done': {
    chapter: 'longNames',
    screen: 'Transfer',
    steps: [picking(AN_EXPORT), 'transfer.import.settings', 'transfer.import.start'],
  },
  'transfer-ready': { screen: 'Transfer', steps: ['transfer.export.start'] },

  'people-empty': { chapter: 'newcomer', screen: 'People' },
  people: { screen: 'People' },
  'people-long': { chapter: 'longNames', screen: 'People' },
  person: { screen: 'PersonEdit', params: { personId: 'mother' } },
}
