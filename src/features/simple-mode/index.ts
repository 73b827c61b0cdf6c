export * from './model/choice'
