import type { Palette } from './palette'

const green = { text: '#2B7A3D', fill: '#2B7A3D', tint: '#EBF5ED' }
const blue = { text: '#1565C0', fill: '#1565C0', tint: '#E8F1FB' }

export const lightPalette: Palette = {
  colors: {
    background: '#FFFFFF',
    card: '#FFFFFF',
    subtle: '#F5F5F5',
    border: '#E0E0E0',
    fieldBorder: '#C7C7C7',
    text: '#1A1A1A',
    secondary: '#666666',
    brand: '#3A944E',
    onFill: '#FFFFFF',
    shade: '#0000002E',
    clear: '#00000000',
    scrim: '#00000099',
    black: '#000000',
    toast: '#262626',
    toastAction: '#8EDB9F',
  },
  tones: {
    green,
    blue,
    red: { text: '#C62828', fill: '#C62828', tint: '#FDEDED' },
    amber: { text: '#A84B00', fill: '#B85C00', tint: '#FFF3E0' },
    grey: { text: '#6B6B6B', fill: '#6B6B6B', tint: '#F3F3F3' },
  },
  tints: {
    green,
    blue,
    orange: { text: '#B4480B', fill: '#C24E0C', tint: '#FFF0E5' },
    purple: { text: '#6F42C1', fill: '#6F42C1', tint: '#F2EDFB' },
    pink: { text: '#B8226B', fill: '#C2297A', tint: '#FCECF4' },
    teal: { text: '#00727A', fill: '#007A82', tint: '#E3F4F5' },
    brown: { text: '#795548', fill: '#795548', tint: '#F4EEEB' },
    slate: { text: '#4A6270', fill: '#4A6270', tint: '#ECF0F3' },
  },
  picture: {
    paper: '#FFFFFF',
    recess: '#F1F4F6',
    outline: '#8F99A3',
    writing: '#D5DBE0',
    strong: '#41464D',
    pen: '#437BDE',
    mint: '#DFF1E3',
    glass: '#E3F0FC',
    skin: '#F6CDAE',
    features: '#5A3B2A',
  },
  shadows: { hero: '0 4px 20px #0000001A', floating: '0 4px 12px #00000040' },
}
