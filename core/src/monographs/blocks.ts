import { GAP } from './summary-headings'

/** A paragraph, a list's item, a subheading or some cells of a table: which of them is decided later. */
export interface Block {
  text: string
  /** An empty line stood before it. */
  isAfterGap: boolean
}

/** Whether a word with a capital letter begins a sentence, or is a name such as Конкор or Рейно. */
export type IsCommonWord = (word: string) => boolean

export const BULLET = '• '
/** Converters join a short line to the next one, so a subheading runs into its text only this early in a line. */
const LONGEST_RUN_IN = 42
const SHORTEST_WRAPPED_LINE = 55

// A dash with a figure right after it is a minus, or the rest of a range.
const LIST_MARK = /^(?:[•●▪■◦·➢✓§] ?|[-−–—‒˗─⎯⸻](?: |$|(?=\D))|o (?=\p{Script=Cyrillic}))/u
const DASH = /^[-−–—‒]/
const STEP_NUMBER = /^(\d\d?[.)]|[а-е]\))( |$)/
const SENTENCE_END = /[.:;!?][)»"*]*$/
const ABBREVIATION_END = /(^|[ (])(см|т\. ?[екчн]|напр|др|рис|табл|п|[A-Z])\.$/i
const LINKING_WORD =
  /(,|[ (](в|во|на|с|со|к|по|у|о|об|от|до|из|за|для|при|без|и|или|либо|а|но|не|как|чем|что|между|после|[-–+=]))$/i
const BEFORE_A_NAME = /(^| )(синдром|болезн|шкал|формул|классификаци|раздел|подраздел|таблиц|рисун|отек|вирус)\p{L}*$/iu
const DRUG_CLASS = /[иы]е (препараты|средства)$/
const COMMON_ENDING = /(ся|ть|ние|ния|ции|ция|ый|ий|ая|ое|ые|ие|ую|ых|ым|ам|ет|ют|ит|ьно|чно|мо|жно)$/

const USUAL_SUBHEADING = new RegExp(
  `^(${[
    'режим дозирования|способ (применения|введения)|особые (группы|категории)( пациентов)?|особые указания|с осторожностью',
    'взрослые( пациенты)?|дети( и подростки)?|подростки|пожилые( пациенты)?|(лица|пациенты) пожилого возраста',
    '(пациенты с )?(нарушени\\S+ функци\\S+ (почек|печени)|(почечн|печеночн)\\S+ недостаточность?ю?)',
    'пропуск (дозы|приема)|пропущенная доза|вспомогательные вещества|беременность|лактация|фертильность|симптомы',
    'абсорбция|распределение|биотрансформация|элиминация|механизм действия|фармакодинамические эффекты',
  ].join('|')})$`,
  'i',
)

export const isUsualSubheading = (text: string) => USUAL_SUBHEADING.test(text)
export const isListItem = (text: string) => text.startsWith(BULLET) || STEP_NUMBER.test(text)
export const endsSentence = (text: string) => SENTENCE_END.test(text.slice(-5)) || text === GAP

const stemOf = (word: string) => word.toLowerCase().slice(0, 6)

/** A word is common if this summary also has it in small letters, unless it is in the medicine's name. */
export function commonWordsOf(text: string, names: string[]): IsCommonWord {
  const small = new Set(Array.from(text.matchAll(/[ (\n]([а-яё]{1,6})/g), ([, stem]) => stem))
  const named = new Set(names.flatMap(name => name.match(/\p{L}{3,}/gu) ?? []).map(word => word.toLowerCase()))
  const isNamed = (word: string) => [word, word.slice(0, -1), word.slice(0, -2)].some(form => named.has(form))
  return word =>
    !isNamed(word.toLowerCase()) &&
    (small.has(stemOf(word)) || word.length < 4 || COMMON_ENDING.test(word) || OPENERS.test(word))
}
const OPENERS =
  /^(Если|Внутрь|Наружно|Дет|Доз|Взросл|Пациент|Лица|Масса|Возраст|Часто|Нечасто|Редко|Очень|Только|Перед|После|Способ|Режим|Курс|Объ[её]м|Количество|Частота|Клиренс)/

const isInBrackets = (text: string) => /[(«][^)»]*$/.test(text.slice(-120))
const awaitsMore = (text: string) => [LINKING_WORD, ABBREVIATION_END].some(end => end.test(text.slice(-12)))

function beginsSentence(before: string, text: string, isCommon: IsCommonWord) {
  // A lone capital is a preposition only before a word that it can govern: not in "гепатит В и С".
  const word = /^([А-ЯЁ][а-яё]+|[ВУСКО](?= (?!(и|или|в|у|с|на|по) )[\p{L}\d]))/u.exec(text)?.[0]
  if (!word || !isCommon(word) || BEFORE_A_NAME.test(before.slice(-20))) return false
  return word.length > 1 || !/(витамин|гепатит|тип|класс|групп|протеин|ицин)\p{L}{0,2}$/iu.test(before.slice(-12))
}

/** "Режим дозирования Взрослые Назначают…" is three lines. */
function splitRunIns(line: string, isCommon: IsCommonWord): string[] {
  const parts: string[] = []
  let start = 0
  for (const { index } of line.slice(0, LONGEST_RUN_IN + 2).matchAll(/ (?=[\p{Lu}•])/gu)) {
    const [before, rest] = [line.slice(start, index), line.slice(index + 1)]
    if (!/\p{L}|\d\S*\d/u.test(before) || endsSentence(before) || isInBrackets(before) || awaitsMore(before)) continue
    const isAfterSubheading = (isUsualSubheading(before) || DRUG_CLASS.test(before)) && /^\p{Lu}/u.test(before)
    if (!isAfterSubheading && !rest.startsWith(BULLET) && !beginsSentence(before, rest, isCommon)) continue
    parts.push(before)
    start = index + 1
  }
  return [...parts, line.slice(start)]
}

/** Whether a line carries on from the one before, which the page's edge had cut. */
function carriesOn(before: string, { text, isAfterGap }: Block, isCommon: IsCommonWord) {
  if (before === BULLET.trim() || /^\d\d?[.)]$/.test(before)) return true
  if (text.startsWith(BULLET.trim()) || [before, text].includes(GAP)) return false
  if (isUsualSubheading(before) && /^\p{Lu}/u.test(before)) return /^[(\p{Ll}]/u.test(text)
  if (endsSentence(before))
    return (
      (ABBREVIATION_END.test(before.slice(-12)) && !/^\p{Lu}/u.test(text)) ||
      /см\.$/i.test(before) ||
      /^\(см/.test(text)
    )
  if (STEP_NUMBER.test(text)) return awaitsMore(before) && !before.endsWith(',')
  if (awaitsMore(before)) return !before.endsWith(',') || !beginsSentence(before, text, isCommon)
  if (/^[(\p{Ll}]/u.test(text) || isInBrackets(before) || BEFORE_A_NAME.test(before.slice(-20))) return true
  const isCut =
    before.length >= SHORTEST_WRAPPED_LINE ||
    (/препарат(а|ом|у)?$/i.test(before) && !isAfterGap) ||
    (!isAfterGap && !/^\p{Lu}\p{Ll}/u.test(before))
  return isCut && !beginsSentence(before, text, isCommon)
}

/** A dash that the page's edge put at the start of a line: in a range, or between a disease and its dose. */
function isWrappedDash(last: string, isInList: boolean, line: string, next = '') {
  if (!DASH.test(line) || endsSentence(last) || last.endsWith(',')) return false
  if (/\d$/.test(last) && /^. ?\d/.test(line)) return true
  return !isInList && !DASH.test(next) && !line.endsWith(';') && last.length >= SHORTEST_WRAPPED_LINE
}

/** Parts the lines that a converter ran together, and joins those that the page's width had parted. No word is changed. */
export function blocksOf(text: string, isCommon: IsCommonWord): Block[] {
  const blocks: Block[] = []
  const lines = text.split('\n')
  let [before, isInList] = ['', false]
  for (const [index, line] of lines.entries()) {
    if (!line) continue
    const isDash = isWrappedDash(before, isInList, line, lines[index + 1])
    const parts = splitRunIns(isDash ? line : line.replace(LIST_MARK, BULLET).trim(), isCommon)
    for (const [place, part] of parts.entries()) {
      const [last, block] = [blocks[blocks.length - 1], { text: part, isAfterGap: place === 0 && !lines[index - 1] }]
      if (last && place === 0 && (isDash || carriesOn(before, block, isCommon))) last.text += ` ${part}`
      else {
        blocks.push(block)
        isInList = isListItem(`${part} `)
      }
      before = part
    }
  }
  return blocks
}
