const GTIN_LENGTH = 14

export const padGtin = (digits: string): string => digits.padStart(GTIN_LENGTH, '0')

/** A typed or imported barcode in 14 digits. Spaces and hyphens are dropped; anything but 8–14 digits is undefined. */
export function readGtin(text: string): string | undefined {
  if (/^\d{8,14}$/.test(text)) return padGtin(text)
  const digits = text.replace(/[\s-]/g, '')
  return /^\d{8,14}$/.test(digits) ? padGtin(digits) : undefined
}

/** `body` is a GTIN without its last digit. */
export function withCheckDigit(body: string): string {
  let sum = 0
  for (let fromEnd = 1; fromEnd <= body.length; fromEnd++)
    sum += (body.charCodeAt(body.length - fromEnd) - 48) * (fromEnd % 2 ? 3 : 1)
  return body + ((10 - (sum % 10)) % 10)
}

export const hasValidCheckDigit = (gtin: string): boolean =>
  /^\d{8,14}$/.test(gtin) && withCheckDigit(gtin.slice(0, -1)) === gtin

/** The 14-digit GTIN of the pack itself, where `gtin` has a packaging indicator (1–8). Any other is only padded. */
export function baseGtin(gtin: string): string {
  const padded = padGtin(gtin)
  return /^[1-8]/.test(padded) ? withCheckDigit(`0${padded.slice(1, -1)}`) : padded
}
