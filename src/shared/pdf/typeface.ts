import { memoize } from 'es-toolkit'
import { type PDFFont, PDFHexString } from 'pdf-lib'

export const LOST_CHARACTER = '\ufffd'

/**
 * An embedded font, asked once about each character. Asking about whole strings would run fontkit's shaping for every
 * cell of a long table, and pdf-lib drops the kerning that it finds.
 */
export class Typeface {
  hasLostCharacters = false
  private readonly known: ReadonlySet<number | undefined>

  constructor(readonly font: PDFFont) {
    this.known = new Set(font.getCharacterSet())
  }

  /** One line in characters that the font has. The other methods take only such text. */
  readonly printable = memoize((typed: string) => {
    const line = typed
      .normalize('NFC')
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      .replace(/[ \p{Cc}\u2028\u2029]+/gu, ' ')
      // "⅓" is printed as "1/3", so without a space "1⅓" would become "11/3".
      .replace(/(\d)([⅓⅔])/g, '$1\u00a0$2')
      .trim()
    return Array.from(line, character => this.standInFor(character)).join('')
  })

  widthOf(text: string, size: number) {
    let width = 0
    for (const character of text) width += this.advanceOf(character)
    return width * size
  }

  readonly encode = memoize((text: string) => PDFHexString.of(Array.from(text, one => this.codeOf(one)).join('')))

  private readonly advanceOf = memoize((character: string) => this.font.widthOfTextAtSize(character, 1))
  private readonly codeOf = memoize((character: string) => this.font.encodeText(character).asString())

  /** Tries the plain spelling, such as "mg" for "㎎", before giving a character up. */
  private standInFor(character: string) {
    const has = (text: string) => Array.from(text).every(one => this.known.has(one.codePointAt(0)))
    if (has(character)) return character
    const plain = character.normalize('NFKC')
    if (has(plain)) return plain
    this.hasLostCharacters = true
    return LOST_CHARACTER
  }
}
