const MODULUS = 36 ** 8 - 1

/** Up to eight characters that stand for a text of any length, for ids that every phone must derive alike. */
export const digestOf = (text: string): string =>
  Array.from(text)
    .reduce((sum, letter) => (sum * 1021 + (letter.codePointAt(0) ?? 0)) % MODULUS, 0)
    .toString(36)
