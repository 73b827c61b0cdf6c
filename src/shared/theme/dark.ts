import { lightPalette } from './light'
import type { Palette } from './palette'

const green = { text: '#74CF88', fill: '#2F8442', tint: '#25412D' }
const blue = { text: '#85BBF7', fill: '#1F70CC', tint: '#233A55' }

export const darkPalette: Palette = {
  colors: {
    ...lightPalette.colors,
    background: '#1A1A1A',
    card: '#2A2A2A',
    subtle: '#333333',
    border: '#424242',
    fieldBorder: '#555555',
    text: '#FFFFFF',
    secondary: '#B0B0B0',
    toast: '#424242',
  },
  tones: {
    green,
    blue,
    red: { text: '#FF8F87', fill: '#CF3434', tint: '#4F2A2A' },
    amber: { text: '#FFB95C', fill: '#B85C00', tint: '#4A381D' },
    grey: { text: '#BDBDBD', fill: '#707070', tint: '#3A3A3A' },
  },
  tints: {
    green,
    blue,
    orange: { text: '#FFAB76', fill: '#C24E0C', tint: '#4F3420' },
    purple: { text: '#C3A8F7', fill: '#7E54CE', tint: '#3E3157' },
    pink: { text: '#F79AC6', fill: '#C73280', tint: '#512B40' },
    teal: { text: '#5FD0D8', fill: '#007F87', tint: '#1B4246' },
    brown: { text: '#D4B2A4', fill: '#8D6656', tint: '#463832' },
    slate: { text: '#A9C0CD', fill: '#587484', tint: '#313F47' },
  },
  // Things keep their own colours, a little dimmed.
  picture: {
    ...lightPalette.picture,
    paper: '#E6EAEE',
    recess: '#CBD2D9',
    outline: '#7D8893',
    writing: '#B4BDC6',
    strong: '#59616B',
    mint: '#C4E2CB',
    glass: '#BFD8EE',
  },
  shadows: { hero: '0 4px 20px #00000066', floating: '0 4px 12px #00000080' },
}
