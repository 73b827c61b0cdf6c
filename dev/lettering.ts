import { createRequire } from 'node:module'
import { escape } from 'es-toolkit'

const fontfile = createRequire(import.meta.url).resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf')

/** A line of black text for sharp's `composite`, which needs no font from the machine. */
export const lettering = (text: string, size: number, left: number, top: number) => ({
  input: { text: { text: escape(text), font: `Roboto ${size}`, fontfile, rgba: true } },
  left,
  top,
})
