const CYRILLIC = 'АВЕКМНОРСТУХ'
const LATIN = 'ABEKMHOPCTYX'
const lookAlike = new RegExp(`[${CYRILLIC}]`, 'g')

/** Upper case, with the Cyrillic letters that look like Latin ones made Latin. Publishers mix the two freely. */
export const foldLookAlikes = (text: string): string =>
  text.toUpperCase().replace(lookAlike, letter => LATIN.charAt(CYRILLIC.indexOf(letter)))
