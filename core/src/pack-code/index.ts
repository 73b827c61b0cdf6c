export * from './read-pack-code'
