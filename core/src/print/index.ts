export type { Glyph, PrintedLine } from './lines'
export * from './read-print'
export * from './schema'
