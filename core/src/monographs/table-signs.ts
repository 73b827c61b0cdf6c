import { type Block, endsSentence, isListItem, isUsualSubheading } from './blocks'

const FIGURE = String.raw`[\d½¼¾][\d.,/]{0,8}(?: ?[-–−‒] ?\d[\d.,]{0,8})?`
const BOUND = String.raw`(?:(?:от|до|старше|более|менее|свыше|больше|[<>≤≥˂˃]) ?)`
/** What a row is for: an age, a weight, a clearance or a body's surface. */
const CRITERION = String.raw`${FIGURE}(?: до ${FIGURE})? ?(?:лет|года?|мес(?:яц[аев]*|\.)?|кг|мл/мин|м[2²])(?: и (?:старше|более|выше))?(?![а-я])`
const UNIT = String.raw`(?:мг|мкг|мл|г|ме|ед|ммоль|(?:таблет|капсул|капл|капел|пакет|саше|суппозитор|доз|мерн|чайн)[а-я]*)`
const DOSE = String.raw`${FIGURE} ?${UNIT}(?:/(?!мин)[а-я2²]+){0,2}(?![а-я/])`
const HOW_OFTEN = String.raw`(?: (?:${FIGURE}|один|два|три) раза?)?(?: в (?:сутки|день)| однократно)?`

const pattern = (source: string) => new RegExp(source, 'gi')
const ANY_DOSE = pattern(DOSE)
const CRITERION_THEN_DOSE = pattern(String.raw`${CRITERION}\)? (?:по )?${DOSE}`)
const DOSE_THEN_CRITERION = pattern(String.raw`${DOSE}[)*]*${HOW_OFTEN} (?:дети )?${BOUND}{0,2}${CRITERION}`)
const DOSE_THEN_DOSE = pattern(
  String.raw`\d ?(?:мг|мл|мкг|г|ме)(?:/[а-я]+)?${HOW_OFTEN}(?= ${FIGURE} ?(?:мг|мл|мкг|г|ме)(?![а-я]))`,
)
const BARE_FIGURES = pattern(String.raw`(?:^| )(?:\d{1,4}(?:[.,]\d+)?(?:[-–−]\d+(?:[.,]\d+)?)?(?: ?%)? (?!\d00)){3}\d`)
const FIGURE_THEN_CRITERION = pattern(String.raw`\d(?: ?%)? (?:от |[<>≤≥˂˃] ?)?(?=[1-9])${CRITERION}`)
const TWO_WEIGHTS = pattern(String.raw`\d ?кг (?:[<>≤≥] ?)?(?=${FIGURE} ?кг)`)
const BEGINS_AS_A_ROW = pattern(String.raw`^${BOUND}{0,2}${CRITERION} ${DOSE}`)
const FIGURE_THEN_DOSE = pattern(String.raw` \d+ (?!\d{3}|\d/|[½¼¾])${DOSE}`)
/** The formula of creatinine clearance, which loses its fraction bar. */
const FRACTION = /140 ?[-–−] ?возраст[^/:]*(?:\/[мд]?л[^/:]*)?$/gi
const ARROWS = /[↑↓↔]/g
const CAPTION = /^Табл(?:ица|\.)(?: ?№? ?\d+(?:$|[.:]| [-–—\p{Lu}])|[.:]|$)/u
const ANNOUNCEMENT = /таблиц\p{L}*[^.]{0,200}:$|(следующ\S+ таблиц\S+|таблиц\S+ ниже)[^.]{0,200}\.?$/iu

const CRITERION_COLUMN =
  /^(Возраст|Масса|Вес|Клиренс|КК|СКФ|Площадь|Показани[ея]|Степень|Тяжесть|Недел[яи]|День|Дни|Область|Заболевание|Вид|Тип|Групп[аы]|Категория|Уровень|Функция|Концентрация|Токсичность|Нежелательн\S+ реакци\S|Показател\S|Параметры?)(?![а-я])|^Возрастн/
const DOSE_COLUMN =
  /^(\p{L}+(ая|ые|ый|ое) ){0,3}(доз[аы]|дозировк|частота|кратность|количество|кол-во|число|объ[её]м|скорость|интервал|длительность|продолжительность|коррекция|рекомендации|действия)/iu
const ORDER =
  /^(\d\. |• )?(\p{L}+(но|ью) )?(приостанови|прерва|отмени|прекрати|возобнови|продолжи|отложи|снизи|уменьши|увеличи|повыси|рассмотре|поддержива|назначи)ть /iu
/** Begins a part of the section wherever it stands, unless it has a dose in it, as a row does. */
const NEW_SUBJECT =
  /^(Пациент\S* (с|со|пожил|детск)|Пожил|Лица |Дети|Детск|Особые|Способ|Пропу[сщ]|Применение (у|при)|Инструкци|Приготовлени|Продолжительность|Длительность)/

const count = (text: string, wanted: RegExp) => text.match(wanted)?.length ?? 0

/** Figures that stand side by side with no word or mark between them, as no sentence has them. */
function joinsOf(text: string) {
  if (!/[\d↑↓↔]/.test(text)) return 0
  const backwards = count(text, DOSE_THEN_CRITERION) + count(text, FIGURE_THEN_CRITERION)
  const forwards = backwards && Math.min(backwards, count(text, CRITERION_THEN_DOSE))
  const certain = count(text, BARE_FIGURES) + count(text, FRACTION)
  return (
    backwards +
    forwards +
    count(text, DOSE_THEN_DOSE) +
    count(text, FIGURE_THEN_DOSE) +
    count(text, TWO_WEIGHTS) +
    count(text, BEGINS_AS_A_ROW) +
    count(text, ARROWS) +
    2 * certain
  )
}

/** What in a block speaks for or against its being part of a table. */
export function signsOf({ text, isAfterGap }: Block) {
  const isItem = isListItem(text)
  const isOpen = !endsSentence(text) || (text.length < 70 && /\d ?мес\.$/.test(text) && !/курс|лечени/i.test(text))
  const isUsual = isUsualSubheading(text.replace(/[.:]$/, ''))
  const hasDose = count(text, ANY_DOSE) > 0
  const isFragment = isOpen && !isItem && !isUsual
  const joins = joinsOf(text)
  return {
    text,
    isAfterGap,
    isItem,
    isOpen,
    hasDose,
    joins,
    /** Neither a sentence nor a list's item: a cell, or a subheading of the holder's own. */
    isFragment,
    // "Дети до 6 лет – 5 мл" says itself whose dose it is.
    isDoseCell: isFragment && hasDose && !/\p{L}\)?(:| [-–—−]) /u.test(text),
    endsInFigures: isOpen && /\d[ %)*]* \d[\d.,–-]*[ %)*]*$/.test(text.slice(-30)),
    isCriterionColumn: isFragment && CRITERION_COLUMN.test(text),
    isColumn: isFragment && (CRITERION_COLUMN.test(text) || DOSE_COLUMN.test(text)),
    /** After another column's name, these are names of columns too. */
    mayBeColumn:
      (isOpen || /^.{0,30}:$/.test(text)) && (DOSE_COLUMN.test(text) || /^(Режим доз|Способ введ|Схема)/.test(text)),
    isCaption: CAPTION.test(text),
    isAnnouncement: ANNOUNCEMENT.test(text.slice(-250)),
    /** "Приостановить терапию": tables give orders, and the text says what should be done. */
    isOrder: ORDER.test(text),
    isNewSubject: isUsual || (isFragment && !hasDose && joins === 0 && NEW_SUBJECT.test(text)),
  }
}
export type Signs = ReturnType<typeof signsOf>
