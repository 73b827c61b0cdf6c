// The recogniser knows no Russian. These are its spellings of each month, short or whole: «дек» is "?eK" or "nek".
const UNKNOWN_LETTER = '(?:[?NПЛ]|[IJLN]?I|[JL]N?)'
const IU = '(?:[ИWM][IH]?|[HNVU?][IH])[O0]'
const SOFT_END = '[B6A9Я]'
const BER = `[B56?]P${SOFT_END}`
const YA = '[AЯ9GHS?]'

const GARBLED_MONTHS = {
  ЯНВ: `[AЯHR?]HB(?:AP${SOFT_END})?`,
  ФЕВ: `[?Ф]EB(?:PA${UNKNOWN_LETTER}${SOFT_END})?`,
  АПР: `A${UNKNOWN_LETTER}P(?:E${UNKNOWN_LETTER}${SOFT_END})?`,
  МАЙ: 'MA[VИЙNI?AЯ]',
  ИЮН: `${IU}H${SOFT_END}?`,
  ИЮЛ: `${IU}(?:[?NЛ]|JI)${SOFT_END}?`,
  АВГ: 'AB[?[RTFГ](?:YC[T1]A?)?',
  СЕН: `CEHT${YA}${BER}`,
  ОКТ: `[O0]KT${YA}${BER}`,
  НОЯ: `H[O0](?:[AЯ9G]|${YA}${BER})`,
  ДЕК: `[?ANJQД]EK(?:A${BER})?`,
}

export const RUSSIAN_MONTHS = Object.keys(GARBLED_MONTHS)

// A batch such as ANP28 has no break before its digits.
const PATTERNS = Object.entries(GARBLED_MONTHS).map(([name, spellings]) => ({
  name,
  pattern: new RegExp(`(?<![a-zа-я?])${spellings}(?=[ .,]{1,2}\\d|20[1-3]\\d)`, 'gi'),
}))

/** Puts a month's Russian name in place of each garbled one that stands before a number. The length is kept. */
export const withRussianMonths = (text: string) =>
  PATTERNS.reduce((mended, { name, pattern }) => mended.replace(pattern, found => name.padEnd(found.length, 'Ь')), text)
