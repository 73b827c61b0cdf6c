import type { Tint } from '@sklyanka/core'

/** A colour with a meaning: good, dangerous, needing attention, unknown, informative. */
export type Tone = 'green' | 'red' | 'amber' | 'grey' | 'blue'

export interface Swatch {
  /** Text and icons on the background, on a card or on `tint`. */
  text: string
  /** A solid ground under `colors.onFill`. */
  fill: string
  /** A pale ground under `text` or ordinary text. */
  tint: string
}

export interface Palette {
  colors: {
    background: string
    card: string
    /** A quiet ground: the search box, a pressed row. */
    subtle: string
    border: string
    fieldBorder: string
    text: string
    secondary: string
    /** For icons and accents only; text takes `tones.green.text`. */
    brand: string
    onFill: string
    /** Darkens the far end of a gradient. */
    shade: string
    clear: string
    scrim: string
    /** Behind a camera view or a photo, in both themes. */
    black: string
    toast: string
    toastAction: string
  }
  tones: Record<Tone, Swatch>
  /** The colours that people and cabinets can be given. */
  tints: Record<Tint, Swatch>
  /** For the pictures of `shared/drawings`. */
  picture: Record<
    'paper' | 'recess' | 'outline' | 'writing' | 'strong' | 'pen' | 'mint' | 'glass' | 'skin' | 'features',
    string
  >
  /** Values for `boxShadow`. */
  shadows: { hero: string; floating: string }
}
