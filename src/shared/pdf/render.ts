import regularFont from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'
import boldFont from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'
import fontkit from '@pdf-lib/fontkit'
import { PDFDocument } from 'pdf-lib'
import { readBundledAsset } from '../assets'
import { drawBars, drawFacts, drawFigures, drawNote } from './blocks'
import type { PdfBlock, PdfContent } from './content'
import { drawLines } from './lines'
import { BOTTOM, LINE, Paper, SIZES, TOP, WIDTH } from './paper'
import { drawTable } from './table'
import { LOST_CHARACTER, Typeface } from './typeface'

const PAGE_LABEL_WIDTH = 90
const MARGINAL = { size: SIZES.small, ink: 'grey' } as const

function drawBlock(paper: Paper, block: PdfBlock) {
  switch (block.kind) {
    case 'table':
      return drawTable(paper, block)
    case 'bars':
      return drawBars(paper, block)
    case 'lines':
      return drawLines(paper, block)
    case 'facts':
      return drawFacts(paper, block.facts)
    case 'figures':
      return drawFigures(paper, block.figures)
    case 'note':
      return drawNote(paper, block.text)
  }
}

function drawTitle(paper: Paper, { title, maker }: PdfContent) {
  const baseline = paper.y + LINE
  paper.write(title, 0, baseline, { size: SIZES.title, bold: true })
  paper.write(maker, WIDTH, baseline, { size: SIZES.heading, bold: true, ink: 'green', anchor: 'end' })
  paper.y = baseline + LINE
}

function drawMargins(pdf: PDFDocument, paper: Paper, { runningTitle, footer, pageLabel }: PdfContent) {
  const [head = '', overflow] = paper.wrap(runningTitle, WIDTH - LINE, MARGINAL)
  const footerLines = paper.wrap(footer, WIDTH - PAGE_LABEL_WIDTH, MARGINAL)
  const baseline = BOTTOM + 2 * LINE
  pdf.getPages().forEach((page, index, pages) => {
    paper.page = page
    if (index > 0) paper.write(overflow ? `${head}…` : head, 0, TOP - LINE, MARGINAL)
    paper.rule(baseline - LINE)
    footerLines.forEach((line, count) => paper.write(line, 0, baseline + count * (SIZES.small + 2), MARGINAL))
    paper.write(pageLabel(index + 1, pages.length), WIDTH, baseline, { ...MARGINAL, anchor: 'end' })
  })
}

export async function renderPdf(content: PdfContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  pdf.registerFontkit(fontkit)
  pdf.setTitle(content.title)
  pdf.setCreator(content.maker)
  pdf.setLanguage(content.language)

  const embed = async (asset: number) =>
    new Typeface(await pdf.embedFont(await readBundledAsset(asset, 'ttf'), { subset: true }))
  const [regular, bold] = [await embed(regularFont), await embed(boldFont)]

  const paper = new Paper(pdf, { regular, bold })
  drawTitle(paper, content)
  for (const block of content.blocks) drawBlock(paper, block)
  const lossNote = regular.hasLostCharacters || bold.hasLostCharacters ? content.lostCharactersNote(LOST_CHARACTER) : ''
  drawMargins(pdf, paper, { ...content, footer: `${content.footer} ${lossNote}` })
  return pdf.save()
}
