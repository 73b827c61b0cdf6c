const BOUND_TO_NEXT = /(?<=(?:^|[\s«(])(?:[авикосу№]|до|за|из|на|не|но|об|от|по|со|[зоп]?ао|ооо)) /gi
const BEFORE_ITS_WORD = /(?<=\d) (?=[а-я°])/g
const WITHIN_A_DATE = /(?<=\d\s[а-я]+,?) (?=\d{4}|\d\d:)/g
const BEFORE_A_MARK = / (?=[—·])/g
const BEFORE_ITS_UNIT = /(?<=\d) (?=(?:мкг|мг|мл|г|МЕ|ЕД)(?![а-яё]))/g
const AFTER_A_SECOND_PLUS = /(?<=\+[\d,]+\s[а-я]+\+)(?=\d)/gi

/** With its units bound, a strength of three or more parts may be wider than a line. It then breaks after a plus. */
const loosenStrengths = (text: string) => text.replace(AFTER_A_SECOND_PLUS, '\u200b')

/** For enlarged text, where two words bound together may not fit a line. */
export const bindUnits = (text: string) => loosenStrengths(text).replace(BEFORE_ITS_UNIT, '\u00a0')

/** A Russian line never ends on a short preposition, a bare number or half a date, nor starts with a dash. */
export const typesetRussian = (text: string) =>
  [BOUND_TO_NEXT, BEFORE_ITS_WORD, WITHIN_A_DATE, BEFORE_A_MARK].reduce(
    (typeset, space) => typeset.replace(space, '\u00a0'),
    loosenStrengths(text),
  )
