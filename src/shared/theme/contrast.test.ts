import { darkTheme, lightTheme } from './themes'

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  }, 0)
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

const tooFaintOn = (ink: string, grounds: string[], least = 4.5) => grounds.filter(each => contrast(ink, each) < least)

it('measures the known extremes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21)
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54)
})

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones, tints }) => {
  const grounds = [colors.background, colors.card, colors.subtle]

  it('keeps ordinary text, toasts and accents readable', () => {
    expect(tooFaintOn(colors.text, grounds)).toEqual([])
    expect(tooFaintOn(colors.secondary, grounds)).toEqual([])
    expect(tooFaintOn(colors.toast, [colors.onFill, colors.toastAction])).toEqual([])
    expect(tooFaintOn(colors.brand, grounds, 3)).toEqual([])
  })

  it.each(Object.entries({ ...tones, ...tints }))('keeps %s readable', (_colour, { text, fill, tint }) => {
    expect(tooFaintOn(text, [...grounds, tint])).toEqual([])
    expect(tooFaintOn(tint, [colors.text, colors.secondary])).toEqual([])
    expect(tooFaintOn(colors.onFill, [fill])).toEqual([])
    expect(tooFaintOn(fill, [colors.background], 3)).toEqual([])
  })
})
