// Publishers mix these freely, even within one word.
const CYRILLIC = 'АВЕКМНОРСТУХ'
const LATIN = 'ABEKMHOPCTYX'

function folder(from: string, to: string) {
  const lookAlike = new RegExp(`[${from}]`, 'g')
  const twinOf = (letter: string) => to.charAt(from.indexOf(letter))
  return (text: string) => text.toUpperCase().replace(lookAlike, twinOf)
}

/** Upper case, with the Cyrillic letters that look like Latin ones made Latin. */
export const foldToLatin = folder(CYRILLIC, LATIN)

/** The reverse, for text that is mostly Russian. */
export const foldToCyrillic = folder(LATIN, CYRILLIC)
