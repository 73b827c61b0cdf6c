// Node has these and the phone's engine does not, so code that needs one must fail here too.
const lacking: [owner: object, names: string[]][] = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [globalThis, ['TextDecoder']],
]

for (const [owner, names] of lacking) for (const name of names) Reflect.deleteProperty(owner, name)

// The phone's own takes a file as `{uri, name, type}`, which Node's would turn into text.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default
