import { hasValidCheckDigit, MAX_BATCH_LENGTH, readGtin } from '@sklyanka/core'

// With room for a space after each digit.
export const barcodeInput = { inputMode: 'numeric', maxLength: 40 } as const

export const batchInput = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_BATCH_LENGTH,
} as const

/** A typed barcode, once it has 13 digits or the person has left its field: some have only 8 or 12. */
export const finishedGtin = (typed: string, isLeft = false) =>
  isLeft || typed.replace(/\D/g, '').length >= 13 ? readGtin(typed) : undefined

/** Worth a warning, never a refusal: the registry itself has barcodes whose check digit is wrong. */
export const looksMistyped = (gtin: string | undefined) => !!gtin && !hasValidCheckDigit(gtin)
