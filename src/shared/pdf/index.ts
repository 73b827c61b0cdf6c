import type { PdfContent } from './content'

export type * from './content'

/** The PDF libraries are large, so they are loaded by the first document and not at start-up. */
export async function makePdf(content: PdfContent): Promise<Uint8Array> {
  const { renderPdf } = await import('./render')
  return renderPdf(content)
}
