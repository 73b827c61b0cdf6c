import { foldToCyrillic } from './look-alikes'

const LATIN_SOUNDS: Record<string, string> = { sch: 'ш', sh: 'ш', ch: 'х', ph: 'ф', th: 'т', x: 'кс', j: 'дж' }
const CYRILLIC_BY_LATIN = 'абкдефгхи-клмнопкрстувв-из'

function inCyrillic(word: string): string {
  if (/[а-яё]/.test(word)) return foldToCyrillic(word).toLowerCase()
  return word.replace(/sch|[scpt]h|[a-z]/g, l => LATIN_SOUNDS[l] ?? CYRILLIC_BY_LATIN.charAt(l.charCodeAt(0) - 97))
}

/**
 * Foreign names are transliterated in several ways: Вэллком and Веллком. This folds them to the spelling of the lists
 * below.
 */
export const byEar = (word: string) =>
  inCyrillic(word)
    .replace(/[ёэ]/g, 'е')
    .replace(/[йы]/g, 'и')
    .replace(/[ьъ]/g, '')
    .replace(/(\D)\1+/g, '$1')

const wholeWords = (patterns: string) => new RegExp(`^(?:${patterns.trim().split(/\s+/).join('|')})$`)

const legalForm = wholeWords(`
  \\D дж [озпн]?ао ф?г?[ук]п ф?гб?уз?н? о?[бк]уз гауз здравохранени.* руп гп сп то ип общество (от|за)крито.* публично.* акционерн.* ограничено.*
  ответственост.* федерал.* государствен.* унитарн.* казен.* бюджетн.* республиканск.* учреждени.* лтд лимитед пвт пте
  праив[еи]т приват[е]? гмбх мбх ко кг кга аг са сас сау сарл спа срл сро сл бв нв аб ас ад лда лс лк елелси плс плк инк
  пиелси пти лп аш корп корпор.* ои и енд анд де ве по им для
`)

const generic = wholeWords(`
  фарма? фарма[сцчк][еюу].* фармаци.* фарм(завод|фирма|фабрика) хим химико химическ.* химфарм.+ хф[зк] [пн].?ф[кз]? нп[кцо]?
  фк фз мц ни завод.* (био)?фабрик.* комбинат предприяти.* обединение фирм[аи] компан.* концерн холдинг.*
  груп.* л[ае]борат.* лабс? институт.* центр научно производств.* иследовател.* технологи.*
  мед медицинск.* медико медикал (имуно)?биологическ.* препарат.* лекарствен.* средств.* прод[ау]к[тшц].* инд[ау]стр.*
  интерн[ае][шсцт].* м[ае]н[ую]ф[ае]к.* хелс([кч].*)? кемикал[сз]? треидинг филиал отделение подразделение
  представителство област.* станция переливания крови минздрава мз рф рус роси[яи]? росиск.* республика германия индия италия франция
  ирландия великобритания швеицария австрия белгия полша венгрия испания китаи сша словения беларус украина нидерланди
  греция юк юкеи доичл[ае]нд а?ир?л[ае]нд франс еспана биофарма(с.*)? експортс ил[ая]ч санаи тиджарет арцнаимител
  произведено производител.* упаковано упаковщик расфасовано упаковк.* уп втор перв випускающи контрол все стади
`)

/** A company name's words, less its legal form. */
export const makerWordsOf = (name: string): string[] =>
  name
    .toLowerCase()
    .replace(/['`’]/g, '')
    // Фарм-Синтез is not Синтез, and Р-Фарм has no other word.
    .replace(/(^|[^\p{L}])(фарм|био|\p{L})-(?=\p{L}{3})/gu, '$1$2')
    .split(/[^\p{L}\d]+/u)
    .map(byEar)
    .filter(word => word && !legalForm.test(word))

export const isGenericMakerWord = (word: string): boolean => generic.test(word)
