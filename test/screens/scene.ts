import type { PreviewPhoneSettings } from '../../dev/preview/notifications/phone-settings'
import type { SamplePack } from '../../dev/sample-data/packs'
import type { Phone } from '../browser/support/phone'

/** One phone's life, in order: each chapter builds on those before it. */
export const CHAPTERS = [
  'firstRun',
  'guest',
  'undecided',
  'notLoaded',
  'newcomer',
  'household',
  'troubles',
  'longNames',
  'shared',
  'member',
  'viewer',
] as const
export type Chapter = (typeof CHAPTERS)[number]

/** The key of a text, so that a scene plays in any language, or a pattern for the sample data. */
export type Label = string | RegExp

/** A label alone presses the control that has it. */
export type Step =
  | Label
  | { type: string; into: Label }
  | { answer: string }
  | { go: string }
  | { file: string; through: Label }
  | ((phone: Phone) => Promise<unknown>)

export interface Scene {
  /** `household` if absent. */
  chapter?: Chapter
  /** Absent only on the first run, which has no navigator. */
  screen?: string
  params?: object
  /** A pack whose check the screen is given. */
  check?: Pick<SamplePack, 'gtin' | 'batch'>
  /** A pack whose flap is before the camera. */
  flap?: Pick<SamplePack, 'gtin' | 'batch' | 'expiry'>
  /** The person has yet to say whether its picture may be sent. */
  firstFlap?: boolean
  network?: 'offline' | 'silent' | 'failing'
  /** Fields replaced in each write on its way, so that the real server turns it down. */
  spoiled?: Record<string, number>
  /** The camera and the location are refused. */
  refused?: boolean
  phoneSettings?: PreviewPhoneSettings
  /** The questions that come with a phone's first reminder are still to be answered. */
  firstReminder?: boolean
  steps?: Step[]
}

export type Scenes = Record<string, Scene>
