export * from './face'
export type { Drawing, Layer } from './layers'
export * from './pictures'
