import { isNull, max } from 'drizzle-orm'
import express from 'express'
import { collectDefaultMetrics, Gauge } from 'prom-client'
import type { Context } from '../context'
import { listen } from '../http/listen'
import { datasets, imports } from '../imports/tables'
import { requireHealth } from '../installation/health'
import { metricsOf } from './metrics'

/** Gives what brings the gauges up to date. */
function createGauges(context: Context) {
  const { db, now } = context
  const registers = [metricsOf(context).registry]
  const byKind = (name: string, help: string) => new Gauge({ name, help, labelNames: ['kind'], registers })
  const healthy = new Gauge({ name: 'sklyanka_healthy', help: '1 while GET /health answers 200', registers })
  const importAge = byKind('sklyanka_dataset_age_seconds', 'Time since this kind was last imported')
  const rowAge = byKind('sklyanka_dataset_newest_row_age_seconds', 'Time since the date of its newest row')
  const secondsSince = (time: Date | string) => (now().getTime() - new Date(time).getTime()) / 1000

  return async () => {
    try {
      await requireHealth(context)
      const imported = await db
        .select({ kind: imports.kind, at: max(imports.importedAt) })
        .from(imports)
        .where(isNull(imports.undoneAt))
        .groupBy(imports.kind)
      const dated = await db.select({ kind: datasets.kind, asOf: datasets.asOf }).from(datasets)
      importAge.reset()
      rowAge.reset()
      for (const { kind, at } of imported) if (at) importAge.set({ kind }, secondsSince(at))
      for (const { kind, asOf } of dated) if (asOf) rowAge.set({ kind }, secondsSince(asOf))
      healthy.set(1)
    } catch {
      healthy.set(0)
    }
  }
}

/** On a port of their own, so that no proxy in front of the API can open them to the public. */
export function serveMetrics(context: Context, port: number) {
  const { registry } = metricsOf(context)
  collectDefaultMetrics({ register: registry })
  const updateGauges = createGauges(context)
  const app = express().get('/metrics', async (_request, response) => {
    await updateGauges()
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics())
  })
  return listen(app, context.settings.METRICS_HOST, port)
}
