import { orderBy } from 'es-toolkit'
import { holdsEveryWord } from '../cabinet'
import type { Prescription } from '../records'
import type { Day } from '../time'

/** It is still good on its last day. */
export const isPrescriptionExpired = ({ validUntil }: Prescription, today: Day) => !!validUntil && validUntil < today

/** Those in force come first, and then the newest. */
export const listPrescriptions = (prescriptions: readonly Prescription[], today: Day, query = '') =>
  orderBy(
    prescriptions.filter(({ title, doctorSpecialty, note }) => holdsEveryWord([title, doctorSpecialty, note], query)),
    [prescription => Number(isPrescriptionExpired(prescription, today)), 'issuedOn', 'title'],
    ['asc', 'desc', 'asc'],
  )
