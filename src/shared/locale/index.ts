import { findBestLanguageTag } from 'react-native-localize'

// Hermes keeps the zone it started in, so the phone is asked each time.
export { getTimeZone as phoneTimeZone } from 'react-native-localize'

export const phoneLanguageAmong = <Tag extends string>(tags: readonly Tag[]) => findBestLanguageTag(tags)?.languageTag
