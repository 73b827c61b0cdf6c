/** Makers that share a system, by Android's `Build.MANUFACTURER`. */
const FAMILIES = [
  ['xiaomi', /xiaomi|redmi|poco/i],
  ['samsung', /samsung/i],
  ['huawei', /huawei|honor/i],
  ['oppo', /oppo|realme|oneplus/i],
  ['vivo', /vivo|iqoo/i],
  ['transsion', /tecno|infinix|^itel/i],
] as const

export type PhoneMaker = (typeof FAMILIES)[number][0] | 'other'

/** Of Android phones, only Google's own are known to keep no list of the apps that may start by themselves. */
export const makerWithAutostartList = (manufacturer = ''): PhoneMaker | undefined =>
  manufacturer === 'Google' ? undefined : (FAMILIES.find(([, names]) => names.test(manufacturer))?.[0] ?? 'other')
