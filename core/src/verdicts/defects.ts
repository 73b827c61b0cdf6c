import { uniq } from 'es-toolkit'

// A letter names the laboratory test that a batch failed. The first pattern that fits a test decides.
const DEFECTS = [
  ['particles', /механическ\S* включ/],
  ['microbes', /микроб|микроорг|стерильн|эндотокс|пироген/],
  ['toxicity', /токсичн/],
  ['impurities', /примес|остаточн/],
  ['identity', /подлинн|идентификац|^состав/],
  ['amount', /количественн|активност/],
  ['filling', /объ[её]м|содержимого упаковки/],
  ['uneven', /однородност\S* (доз|един|по масс|масс)|средняя масса/],
  ['dissolving', /растворени|растворимост|распадаем/],
  ['appearance', /описание|внешний вид|цветност|прозрачност/],
  ['acidity', /^(определение )?[рp][нh]$|кислотност/],
  ['labelling', /маркировк/],
  ['packaging', /^упаковка/],
  ['shelfLife', /срок годности/],
] as const

export type DefectKind = (typeof DEFECTS)[number][0]

/** What is wrong with a batch, in kinds that a household can be told. Tests that are not understood are left out. */
export const readDefects = (defect: string): DefectKind[] =>
  uniq(
    defect
      .toLowerCase()
      .split(/[;,]/)
      .flatMap(test => DEFECTS.find(([, pattern]) => pattern.test(test.trim()))?.[0] ?? []),
  )
