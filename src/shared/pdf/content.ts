import type { Drawing } from '../drawings'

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
  /** One for each row, before its first cell. */
  pictures?: readonly Drawing[]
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

/** Every `x` and `y` is from 0 to 1. Levels and ticks stand at even steps. */
export interface PdfLines {
  kind: 'lines'
  title: string
  lines: readonly (readonly { x: number; y: number; label: string }[])[]
  levels: readonly string[]
  ticks: readonly string[]
  /** Rows of marks under the chart. */
  lanes: readonly { label: string; xs: readonly number[] }[]
}

export type PdfBlock =
  | PdfLines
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
