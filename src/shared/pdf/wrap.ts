/** Breaks after spaces and hyphens, and inside a word only when the word alone is wider than a line. */
export function wrapText(text: string, width: number, widthOf: (text: string) => number): string[] {
  const fits = (line: string) => widthOf(line.trimEnd()) <= width
  if (fits(text)) return [text]

  const lines: string[] = []
  let line = ''
  for (const word of text.match(/[^ -]*-+ *|[^ -]+ */g) ?? []) {
    for (const piece of fits(word) ? [word] : Array.from(word)) {
      if (line && !fits(line + piece)) {
        lines.push(line.trimEnd())
        line = ''
      }
      line += piece
    }
  }
  return [...lines, line.trimEnd()]
}
