export { FakeAndroid } from './android'
export { FakeIphone } from './ios'
export type { FakePhone, Ring } from './phone'
