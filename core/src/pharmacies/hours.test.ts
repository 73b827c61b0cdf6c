import fc from 'fast-check'
import { isRoundTheClock, type OpeningWeek, readOpeningHours } from './hours'
import { clockTimeOfMinute } from './open-now'

const spelled = (week?: OpeningWeek) =>
  week?.map(spans => spans.map(({ from, to }) => `${clockTimeOfMinute(from)}-${clockTimeOfMinute(to)}`).join(' '))
const week = (weekdays: string, saturday = weekdays, sunday = saturday) => [
  ...Array(5).fill(weekdays),
  saturday,
  sunday,
]

describe('readOpeningHours', () => {
  it.each([
    ['Пн-Пт 07.30-21.00; Суб. 11.00-17.00, Вс. - выходной', week('07:30-21:00', '11:00-17:00', '')],
    ['пн-пт с 7 до 23, сб с 9 до 15, вс вых.', week('07:00-23:00', '09:00-15:00', '')],
    ['пн-пт 7-30-21-30, сб-вс 9-00 - 17-00', week('07:30-21:30', '09:00-17:00')],
    ['Пн–Пт: 08:00—22:00\nСб, Вс: 09:00—21:00', week('08:00-22:00', '09:00-21:00')],
    ['с понедельника по пятницу с 9 ч. до 18 ч., в субботу с 10 до 14', week('09:00-18:00', '10:00-14:00', '')],
    ['будни 8:00-22:00, выходные 10:00-20:00', week('08:00-22:00', '10:00-20:00')],
    ['по будням 9-21, сб и вс — выходные', week('09:00-21:00', '')],
    ['пн-сб 9-21, выходной: воскресенье', week('09:00-21:00', '09:00-21:00', '')],
    ['9:00-21:00 пн-пт, 10:00-18:00 сб-вс', week('09:00-21:00', '10:00-18:00')],
    ['Ежедневно с 08:00 до 22:00', week('08:00-22:00')],
    ['08:00:00-22:00:00', week('08:00-22:00')],
    ['с 9 до 21 без перерыва и выходных', week('09:00-21:00')],
    ['ежедневно 9-21, вс 10-18', week('09:00-21:00', '09:00-21:00', '10:00-18:00')],
    ['9:00-21:00, кроме воскресенья', week('09:00-21:00', '09:00-21:00', '')],
    ['Mo-Fr 08:00-13:00,14:00-20:00; Sa 09:00-15:00; Su off', week('08:00-13:00 14:00-20:00', '09:00-15:00', '')],
    ['9:00-20:00, перерыв на обед с 13:00 до 13:45', week('09:00-13:00 13:45-20:00')],
    ['пн-пт 9-18, обед 13-14, сб 10-15', week('09:00-13:00 14:00-18:00', '10:00-15:00', '')],
    ['пн-пт 9-18, сб 10-17 (обед 13-14)', week('09:00-18:00', '10:00-13:00 14:00-17:00', '')],
    ['пн-пт 9-18, сб-вс выходной, обед 13-14', week('09:00-13:00 14:00-18:00', '')],
    ['круглосуточно, тех. перерыв 03:00-03:30', week('00:00-03:00 03:30-00:00')],
    ['пн-пт круглосуточно, сб-вс 9-21', week('00:00-00:00', '09:00-21:00')],
    ['20:00-08:00, перерыв 02:00-02:30', week('20:00-02:00 02:30-08:00')],
    ['8:00-2:00', week('08:00-02:00')],
  ])('reads %j', (text, expected) => {
    expect(spelled(readOpeningHours(text))).toEqual(expected)
  })

  it('lets a range of days run over the end of the week', () => {
    expect(readOpeningHours('сб-пн 10-18')?.map(spans => spans.length)).toEqual([1, 0, 0, 0, 0, 1, 1])
  })

  it.each([
    'КРУГЛОСУТОЧНО',
    '24/7',
    '24 часа, перерыв 23:45-00:00',
    'пн-вс 00:00-24:00',
    'ежедневно 00:00-23:59',
    'с 0 до 24 часов',
  ])('reads %j as round the clock', text => expect(isRoundTheClock(readOpeningHours(text)!)).toBe(true))

  it.each([
    ['nothing', ' '],
    ['words that it does not know', 'пн-пт 9-18, кроме праздников'],
    ['a season', 'летом 8-22'],
    ['a day given twice', 'пн-вс 9-21, вс выходной'],
    ['days off alone', 'вс выходной'],
    ['days with no hours', 'пн-пт 9-18, сб'],
    ['a day off where there are said to be none', 'пн-сб 9-21 без выходных'],
    ['a list of days written with dashes', 'пн-ср-пт 9-18'],
    ['one end only', 'до 22:00'],
    ['one time written with a dash', 'с 9-00'],
    ['numbers that split in two ways', '8-15-20'],
    ['a twelve-hour clock', 'с 9 до 6'],
    ['equal ends', '00:00-00:00'],
    ['a time that no clock has', '8:00-25:00'],
    ['dates', '01.01-08.01'],
    ['spans that overlap', '8-14, 13-20'],
    ['a break outside the hours', '9-18, обед 19-20'],
    ['a break that may belong to either clause', 'пн-пт 9-18, сб 10-17, обед 13-14'],
    ['days on both sides of their hours', '9-21 пн-пт, вс выходной'],
  ])('leaves %s unknown', (_kind, text) => {
    expect(readOpeningHours(text)).toBeUndefined()
  })

  it('reads back any week, however it is spelled', () => {
    const names = fc.constantFrom(
      ['пн', 'вт', 'ср', 'чт', 'пт', 'сб', 'вс'],
      ['ПН.', 'ВТ.', 'СР.', 'ЧТ.', 'ПТ.', 'СУБ.', 'ВОСКР.'],
      ['Понедельник:', 'Вторник:', 'Среда:', 'Четверг:', 'Пятница:', 'Суббота:', 'Воскресенье:'],
      ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'],
    )
    const span = fc
      .tuple(fc.nat(287), fc.integer({ min: 1, max: 240 }))
      .map(([start, length]) => ({ from: start * 5, to: (start + length) * 5 }))
    const weeks = fc.array(fc.array(span, { maxLength: 1 }), { minLength: 7, maxLength: 7 })
    const marks = fc.tuple(
      fc.constantFrom(':', '.', '-'),
      fc.constantFrom('-', ' – ', ' до '),
      fc.constantFrom(', ', '; ', '\n'),
    )
    fc.assert(
      fc.property(weeks, names, marks, (days, dayNames, [colon, dash, comma]) => {
        fc.pre(days.some(spans => spans.length > 0))
        const time = (minute: number) => clockTimeOfMinute(minute).replace(':', colon)
        const text = days
          .map(([open], day) => `${dayNames[day]} ${open ? time(open.from) + dash + time(open.to) : 'выходной'}`)
          .join(comma)
        expect(readOpeningHours(text)).toEqual(days)
      }),
      { numRuns: 500 },
    )
  })

  it('gives a well-formed week or none for any jumble of its words', () => {
    const word = fc.constantFrom(...'пн|пт|сб-вс|-|,| |с|до|9|18|9-18|22:00-03:00|обед|13-14|вых|24/7|(|)'.split('|'))
    fc.assert(
      fc.property(fc.array(word, { maxLength: 8 }), words => {
        for (const spans of readOpeningHours(words.join(' ')) ?? []) {
          const ends = spans.flatMap(({ from, to }) => [from, to])
          expect(ends).toEqual([...ends].sort((one, other) => one - other))
        }
      }),
      { numRuns: 3000 },
    )
  })
})
