const QWERTY = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~‘’'
const JCUKEN = 'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюёээ'

const countOf = (letters: RegExp, text: string) => text.match(letters)?.length ?? 0

/** What the same keys give in the other keyboard layout: "yehjaty" is "нурофен". */
export function inOtherLayout(text: string): string {
  const typed = text.toLowerCase()
  const [from, to] = countOf(/[a-z]/g, typed) > countOf(/[а-яё]/g, typed) ? [QWERTY, JCUKEN] : [JCUKEN, QWERTY]
  return typed.replace(/\d[.,](?=\d)|\D/g, key => to[from.indexOf(key)] ?? key)
}

/** Covers both Russian typed in Latin letters ("tsitramon") and the names that packs print ("Cetirizine"). */
// prettier-ignore
const LATIN_SOUNDS: Record<string, string> = {
  shch: 'щ', sch: 'щ', sh: 'ш', zh: 'ж', kh: 'х', ch: 'ч', ph: 'ф', th: 'т', ts: 'ц', tz: 'ц', cz: 'ц', ck: 'к', qu: 'кв',
  ce: 'це', ci: 'ци', cy: 'ци', ya: 'я', ja: 'я', yu: 'ю', ju: 'ю', yy: 'ый', yj: 'ый', iy: 'ий',
  a: 'а', b: 'б', c: 'к', d: 'д', e: 'е', f: 'ф', g: 'г', h: 'х', i: 'и', j: 'й', k: 'к', l: 'л', m: 'м',
  n: 'н', o: 'о', p: 'п', q: 'к', r: 'р', s: 'с', t: 'т', u: 'у', v: 'в', w: 'в', x: 'кс', y: 'и', z: 'з',
}
const LATIN_SOUND = new RegExp(Object.keys(LATIN_SOUNDS).join('|'), 'g')

export const inCyrillic = (word: string) => word.replace(LATIN_SOUND, sound => LATIN_SOUNDS[sound] ?? sound)

/** Letters that sound alike when unstressed, or that Latin spellings do not tell apart: "heparin", "no-spa". */
// prettier-ignore
const ALIKE: Record<string, string> = {
  тс: 'с', ц: 'с', з: 'с', ш: 'с', щ: 'с', г: 'х', ч: 'х',
  о: 'а', е: 'и', э: 'и', ы: 'и', й: 'и', я: 'иа', ю: 'иу', ь: '', ъ: '',
}
const ALIKE_LETTER = new RegExp(Object.keys(ALIKE).join('|'), 'g')

/** A key that is the same for spellings which sound alike, in either alphabet. */
export const soundKeyOf = (spellingKey: string) =>
  inCyrillic(spellingKey)
    .replace(ALIKE_LETTER, letter => ALIKE[letter] ?? letter)
    .replace(/(\D)\1+/g, '$1')
    .replace(/лиу/g, 'лу')
    // The silent e of "loratadine".
    .replace(/(.{4})и$/, '$1')
