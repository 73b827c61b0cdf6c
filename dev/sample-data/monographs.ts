import { join } from 'node:path'
import { type MonographSection, SECTION_KINDS, type SectionKind, TABLE_NOTICE } from '@sklyanka/core'
import { type CsvRow, writeCsv } from './import-files'
import { SAMPLE_PACKS, type SampleProduct } from './packs'

export const MONOGRAPH_HEADER = ['gtin', 'kind', 'text', 'sourceUpdatedAt']
export const SAMPLE_SOURCE_DATE = '2025-09-15'

const NOTICE = 'Демонстрационный текст: такого препарата не существует.'

function textsOf({ tradeName, inn, strength, formName }: SampleProduct): Record<SectionKind, string[]> {
  const substances = inn.toLowerCase().replaceAll('+', ', ')
  return {
    instructions: [
      NOTICE,
      '4.1. Показания к применению',
      `${tradeName} показан взрослым при вымышленном недомогании лёгкой и средней тяжести.`,
      '4.4. Особые указания и меры предосторожности при применении',
      'Если через три дня не стало лучше, прекратите применение и обратитесь к врачу.',
      '4.5. Взаимодействие с другими лекарственными препаратами и другие виды взаимодействия',
      inn === SAMPLE_PACKS.bottle.product.inn
        ? 'При одновременном применении с велопрофеном вымышленное действие препарата усиливается.'
        : 'Исследования не проводились.',
      '6.4. Особые меры предосторожности при хранении',
      'Хранить при температуре не выше 25 °C, в недоступном для детей месте.',
    ],
    composition: [
      `Содержит: ${substances}, ${strength}.`,
      '3. Лекарственная форма',
      `${formName.charAt(0).toUpperCase()}${formName.slice(1)}.`,
      '6.1. Перечень вспомогательных веществ',
      'Образцоза, примерия стеарат, вода очищенная.',
    ],
    usage: ['В одно и то же время суток, как назначил врач.'],
    dosage: [
      NOTICE,
      'Взрослым: по одной дозе 1–2 раза в сутки. Без совета врача курс не должен быть дольше пяти дней.',
      ...(inn === SAMPLE_PACKS.bottle.product.inn ? ['Детям дозу подбирают по возрасту.', TABLE_NOTICE] : []),
    ],
    contraindications: [
      `Повышенная чувствительность к компонентам препарата (${substances}).`,
      'Беременность и период грудного вскармливания.',
      'Возраст до 12 лет.',
    ],
  }
}

/** Invented texts for an invented product. One sample pack has its composition alone, to show a missing section. */
export function sampleSectionsOf(product: SampleProduct): MonographSection[] {
  if (product.gtin === SAMPLE_PACKS.twoProducts.product.gtin) return []
  const texts = textsOf(product)
  return SECTION_KINDS.filter(
    kind => kind === 'composition' || product.id !== SAMPLE_PACKS.unknownBatch.product.id,
  ).map(kind => ({ productId: product.id, kind, text: texts[kind].join('\n\n'), sourceUpdatedAt: SAMPLE_SOURCE_DATE }))
}

export const monographRowsOf = (product: SampleProduct): CsvRow[] =>
  sampleSectionsOf(product).map(({ kind, text, sourceUpdatedAt }) => [product.gtin, kind, text, sourceUpdatedAt])

/** Writes a file for `import monographs`, and gives its path. */
export async function writeSampleMonographs(folder: string, products: SampleProduct[]) {
  const path = join(folder, 'monographs.csv')
  await writeCsv(path, MONOGRAPH_HEADER, products.flatMap(monographRowsOf))
  return path
}
