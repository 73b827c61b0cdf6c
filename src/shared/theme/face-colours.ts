import type { FaceColour } from '@sklyanka/core'

/** A pill has the same `fill` and `edge` in both themes. Only the background behind it is `light` or `dark`. */
export const faceColours: Record<FaceColour, Record<'fill' | 'edge' | 'light' | 'dark', string>> = {
  white: { fill: '#FFFFFF', edge: '#8F99A3', light: '#E6EAEE', dark: '#474D54' },
  yellow: { fill: '#F7C531', edge: '#B98A0B', light: '#FCE38F', dark: '#64541D' },
  orange: { fill: '#F68E38', edge: '#BF6013', light: '#FFCFA1', dark: '#6D4424' },
  red: { fill: '#E5534B', edge: '#AB302A', light: '#FFBDB5', dark: '#6E3533' },
  pink: { fill: '#F28DB6', edge: '#C05584', light: '#FBCBE1', dark: '#6A3A52' },
  purple: { fill: '#9670DB', edge: '#6644A8', light: '#D9C9F8', dark: '#4C3E73' },
  blue: { fill: '#437BDE', edge: '#2552A5', light: '#B9CEFA', dark: '#2F4677' },
  sky: { fill: '#5FBCEE', edge: '#2C86B8', light: '#BCE6FC', dark: '#27566F' },
  teal: { fill: '#2BB3A8', edge: '#157F77', light: '#A9E6DE', dark: '#1E5955' },
  green: { fill: '#58B368', edge: '#317F40', light: '#C2E7BB', dark: '#2F5A38' },
  brown: { fill: '#9C6238', edge: '#693E1F', light: '#EDDCCB', dark: '#564233' },
  black: { fill: '#41464D', edge: '#15191E', light: '#DADDE1', dark: '#6B727B' },
}
