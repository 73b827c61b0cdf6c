const codeOf = (character: string) => character.charCodeAt(0)
const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = ['"', '\\', ',', '{', '['].map(codeOf)

/** Counts without parsing: a few megabytes of `{},{},…` become hundreds of megabytes of objects. */
export function hasMoreValuesThan(json: Uint8Array, most: number) {
  if (json.length <= most) return false
  let values = 0
  let inText = false
  for (let at = 0; at < json.length && values <= most; at++) {
    const byte = json[at]
    if (byte === QUOTE) inText = !inText
    else if (byte === BACKSLASH) at++
    else if (!inText && (byte === COMMA || byte === BRACE || byte === BRACKET)) values++
  }
  return values > most
}
