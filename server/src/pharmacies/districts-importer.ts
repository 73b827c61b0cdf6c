import { nameSchema, readAmount } from '@sklyanka/core'
import { attempt, mapKeys, meanBy, round, sortBy } from 'es-toolkit'
import { z } from 'zod'
import { MEBIBYTE, readWholeText, UnreadableFile, type Importer } from '../imports'
import { checkedItem, readItems } from '../partners'
import { beginMapChange } from './map-cache'
import { outlineOf } from './outline'
import { cityMap, districts } from './tables'

const MAX_DISTRICTS = 2000
const MAX_FILE_BYTES = 20 * MEBIBYTE

const degrees = (limit: number) => z.number().refine(value => Math.abs(value) <= limit, 'Expected degrees (WGS 84)')
const position = z.tuple([degrees(180), degrees(90)], z.number()).transform(([lon, lat]) => [lon, lat])
const polygon = z.array(z.array(position).min(4)).min(1)
// GIS programs often export every property as text.
const centre = (limit: number) =>
  z.preprocess(value => (typeof value === 'string' ? readAmount(value) : value), degrees(limit).nullish())
const optionalName = nameSchema.trim().nullish()

const collectionSchema = z.object({ features: z.array(z.unknown()).min(1).max(MAX_DISTRICTS) })

const featureSchema = z.object({
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygon }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
  ]),
  properties: z
    .record(z.string(), z.unknown())
    .transform(properties => mapKeys(properties, (_value, key) => key.toLowerCase()))
    .pipe(
      z.object({
        name: nameSchema.trim().min(1),
        okrug: optionalName,
        okrug_abbr: optionalName,
        center_lat: centre(90),
        center_lon: centre(180),
      }),
    ),
})

function readDistrict(feature: unknown, place: number) {
  const { geometry, properties } = checkedItem(featureSchema, feature)
  const area = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
  const middle = (axis: number) =>
    round(
      meanBy(area.flat(2), point => point[axis] ?? 0),
      5,
    )
  return {
    area,
    id: String(place),
    name: properties.name.replace(/^"(.*)"$/, '$1'),
    okrug: properties.okrug ?? '',
    okrugAbbr: properties.okrug_abbr ?? '',
    lat: properties.center_lat ?? middle(1),
    lon: properties.center_lon ?? middle(0),
  }
}

function featuresOf(text: string) {
  const [failure, json] = attempt<unknown, Error>(() => JSON.parse(text))
  if (failure) throw new UnreadableFile(`The file is not JSON: ${failure.message}.`)
  const { data } = collectionSchema.safeParse(json)
  if (!data) throw new UnreadableFile(`The file is not a GeoJSON FeatureCollection of 1 to ${MAX_DISTRICTS} features.`)
  return data.features
}

export const districtsImporter: Importer = {
  kind: 'districts',
  summary: "replace Moscow's districts, and its outline, from GeoJSON",
  async run({ store, source, report }) {
    const features = featuresOf(await readWholeText(source, MAX_FILE_BYTES))
    const found: ReturnType<typeof readDistrict>[] = []
    for await (const some of readItems(features, readDistrict, report)) found.push(...some)
    if (found.length === 0)
      throw new UnreadableFile(`No feature is a district. The first: ${report.skipped[0]?.reason}.`)
    if (report.skipped.length > 0)
      report.warn('A skipped line is the number of a feature, and its area is left out of Moscow')

    // Neighbours are united first, which drops their shared borders early.
    const moscowOutline = await outlineOf(sortBy(found, ['okrug', 'lat']).map(({ area }) => area))
    report.stored = found.length
    await store(async tx => {
      await beginMapChange(tx)
      await tx.update(cityMap).set({ moscowOutline })
      await tx.delete(districts)
      await tx.insert(districts).values(found.map(({ area, ...district }) => district))
    })
  },
}
