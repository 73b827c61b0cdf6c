import { act, renderHook } from '@testing-library/react-native'
import type { SeenCode } from '@/shared/camera'
import { usePackReader } from './usePackReader'

const gtin = '09520000000011'
const stripes = { text: gtin.slice(1), striped: true }
const squareOf = (serial: string) => ({ text: `\u001d01${gtin}21${serial}\u001d10A1`, striped: false })

function openScanner() {
  const onPack = jest.fn()
  const { result, rerender } = renderHook((isInFront: boolean) => usePackReader(isInFront, onPack), {
    initialProps: true,
  })
  function see(...codes: SeenCode[]) {
    for (const code of codes) {
      act(() => result.current.handleCode(code))
      act(() => jest.advanceTimersByTime(200))
    }
  }
  function leaveAndReturn() {
    rerender(false)
    rerender(true)
  }
  return { packs: onPack.mock.calls, see, leaveAndReturn, rerender, hint: () => result.current.hint }
}

beforeEach(() => jest.useFakeTimers())

it('gives a barcode once, however often it is seen', () => {
  const { packs, see } = openScanner()
  see(...Array(10).fill(stripes))
  expect(packs).toEqual([[{ gtin }]])
})

it('prefers the square code that follows a barcode', () => {
  const { packs, see } = openScanner()
  see(stripes, stripes, squareOf('1'), ...Array(5).fill(stripes))
  expect(packs).toEqual([[{ gtin, batch: 'A1' }]])
})

it('passes over both codes of the box still in hand, and takes its twin', () => {
  const { packs, see, leaveAndReturn, hint } = openScanner()
  see(squareOf('1'))
  leaveAndReturn()
  see(squareOf('1'), ...Array(5).fill(stripes))
  expect(packs).toHaveLength(1)
  expect(hint()).toHaveProperty('repeated')
  see(squareOf('2'))
  expect(packs).toHaveLength(2)
})

it('forgets a code that passed by while it was paused', () => {
  const { packs, see, rerender } = openScanner()
  rerender(false)
  see(squareOf('1'))
  rerender(true)
  act(() => jest.advanceTimersByTime(1000))
  expect(packs).toEqual([])
})
