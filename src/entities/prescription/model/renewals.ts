import { type Day, type Renewal, type RenewalSources } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { dateInWords, doseTitle } from '@/entities/dose'
import { shorten, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'

const LONGEST_NAME = 60

export const getRenewalSources = (household: Household): RenewalSources => ({
  ...household.getDoseSources(),
  stock: household.getStock(),
  prescriptions: household.getRecords('prescriptions'),
  acknowledgements: household.getRecords('acknowledgements'),
})

/** As it reads on that day. Only `facts` name a medicine. */
export function renewalInWords({ prescription, endsOn, shortage }: Renewal, day: Day) {
  const stock = shortage && {
    name: shorten(doseTitle(shortage.medicine), LONGEST_NAME),
    day: dateInWords(shortage.runsOutOn, day),
  }
  return {
    title: t(endsOn < day ? 'prescriptions.renewal.ended' : 'prescriptions.renewal.ends', {
      day: dateInWords(endsOn, day),
    }),
    facts: compact([
      shorten(prescription.title, LONGEST_NAME),
      stock && t(shortage.runsOutOn > day ? 'prescriptions.renewal.runsOut' : 'prescriptions.renewal.ranOut', stock),
    ]),
  }
}
