import { faceOf, type PillBox, type PillBoxMedicine, sortedTimes } from '@sklyanka/core'
import { compact, upperFirst } from 'es-toolkit'
import { doseTitle, joinFacts } from '@/entities/dose'
import { pdfFrame, periodInWords } from '@/entities/history'
import { personName } from '@/entities/person'
import { adviceInWords } from '@/entities/schedule'
import { drawFace } from '@/shared/drawings'
import { format, t } from '@/shared/i18n'
import { makePdf, type PdfCell, type PdfTable, type PdfText } from '@/shared/pdf'
import type { Household } from '@/shared/records'
import { shareFile } from '@/shared/sharing'
import { batchCautionOf, supplyCautionsOf } from './cautions'

const faceDrawingOf = ({ item, dose }: PillBoxMedicine) => drawFace(faceOf(item ?? dose))

const medicineCell = ({ dose, fitsTheBox }: PillBoxMedicine, ...facts: string[]): PdfCell => {
  const details = joinFacts(...facts, !fitsTheBox && t('pillBox.outside').toLowerCase())
  return compact<PdfText | undefined>([
    { text: doseTitle(dose), bold: true },
    details ? { text: details, ink: 'grey' } : undefined,
  ])
}

function timeTable(household: Household, { days, medicines }: PillBox, time: string): PdfTable {
  const due = medicines.flatMap(medicine =>
    medicine.times.filter(one => one.time === time).map(one => ({ ...one, medicine })),
  )
  return {
    kind: 'table',
    title: time,
    columns: [
      { title: t('history.document.columns.medicine'), share: 37 },
      ...days.map(day => ({ title: upperFirst(format.day(day, 'EEEEEE d')), share: 9, isFigure: true })),
    ],
    pictures: due.map(({ medicine }) => faceDrawingOf(medicine)),
    rows: due.map(({ medicine, scheduleId, amounts }) => [
      medicineCell(
        medicine,
        format.unit(medicine.dose.unit ?? ''),
        adviceInWords(household.getRecord('schedules', scheduleId)),
      ),
      ...amounts.map((amount): PdfCell => [
        amount ? { text: format.number(amount), bold: true } : { text: '–', ink: 'grey' },
      ]),
    ]),
  }
}

const totalsTable = (household: Household, { medicines }: PillBox): PdfTable => ({
  kind: 'table',
  title: t('pillBox.forTheWeek'),
  columns: [
    { title: t('history.document.columns.medicine'), share: 75 },
    { title: t('history.document.columns.total'), share: 25, isFigure: true },
  ],
  pictures: medicines.map(faceDrawingOf),
  rows: medicines.map(medicine => [
    [
      ...medicineCell(medicine),
      ...compact([batchCautionOf(household, medicine), ...supplyCautionsOf(household, medicine)]).map(
        (text): PdfText => ({ text, bold: true, ink: 'red' }),
      ),
    ],
    [format.amount(medicine.total, medicine.dose.unit)],
  ]),
})

export async function sharePillBox(household: Household, box: PillBox, personId: string | undefined) {
  const [first = '', last = ''] = [box.days[0], box.days.at(-1)]
  const [title, patient, week] = [
    t('pillBox.title'),
    personName(household, personId) ?? '',
    periodInWords({ first, last }),
  ]
  const times = sortedTimes(box.medicines.flatMap(medicine => medicine.times.map(({ time }) => time)))
  const tables = [totalsTable(household, box), ...times.map(time => timeTable(household, box, time))]
  const bytes = await makePdf(pdfFrame({ title, patient, period: week, madeAt: household.moment().now }, tables))
  await shareFile({ name: `${`${title} ${first} ${patient}`.trim()}.pdf`, type: 'application/pdf', bytes })
}
