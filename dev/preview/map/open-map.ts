import type { StyleSpecification } from 'maplibre-gl'
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url'
import 'maplibre-gl/dist/maplibre-gl.css'

/** With no glyphs named, the browser's own font draws the pins' signs. */
export const withoutTiles = ({ version, layers }: StyleSpecification): StyleSpecification => ({
  version,
  sources: {},
  layers: layers.filter(layer => layer.type === 'background'),
})

/** The library is large, so only a page that shows the map loads it. */
export async function loadMapLibrary() {
  const [library, stamp] = await Promise.all([import('maplibre-gl'), fetch('/map/made-from.json')])
  library.setWorkerUrl(workerUrl)
  return { library, hasTiles: stamp.ok }
}

/** What a phone reads from its assets, the preview's server has under the same path. */
export const fromPreviewServer = (url: string) => ({ url: url.replace('asset://', `${window.location.origin}/`) })
