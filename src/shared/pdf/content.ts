export type PdfInk = 'black' | 'grey' | 'green' | 'red'

export interface PdfText {
  text: string
  bold?: boolean
  ink?: PdfInk
}

/** Paragraphs, one under another. */
export type PdfCell = readonly (string | PdfText)[]

export interface PdfColumn {
  title: string
  /** Its part of the table's width, out of 100. */
  share: number
  isFigure?: boolean
}

/** A table with no rows is left out, title and all. */
export interface PdfTable {
  kind: 'table'
  title: string
  columns: readonly PdfColumn[]
  rows: readonly (readonly PdfCell[])[]
  /** A run of equal first cells is written once on each page. */
  groupedByFirstColumn?: boolean
}

export interface Labelled {
  label: string
  value: string
}

export interface PdfBars {
  kind: 'bars'
  title: string
  /** `height` is from 0 to 1. */
  bars: readonly (Labelled & { height: number })[]
}

export type PdfBlock =
  | PdfTable
  | PdfBars
  | { kind: 'facts'; facts: readonly Labelled[] }
  | { kind: 'figures'; figures: readonly Labelled[] }
  | { kind: 'note'; text: string }

/** All of it is plain text: nothing is read as markup. */
export interface PdfContent {
  language: string
  maker: string
  title: string
  /** Heads every page after the first. */
  runningTitle: string
  footer: string
  pageLabel: (page: number, pages: number) => string
  /** Joins the footer if the font lacked a character. */
  lostCharactersNote: (sign: string) => string
  blocks: readonly PdfBlock[]
}
