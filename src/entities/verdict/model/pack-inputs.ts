import { hasValidCheckDigit, MAX_BATCH_LENGTH } from '@sklyanka/core'

export const barcodeInput = { inputMode: 'numeric', maxLength: 24 } as const

export const batchInput = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_BATCH_LENGTH,
} as const

/** Worth a warning, never a refusal: the registry itself has barcodes whose check digit is wrong. */
export function looksMistyped(barcode: string): boolean {
  const digits = barcode.replace(/\D/g, '')
  return digits.length >= 13 && !hasValidCheckDigit(digits)
}
