export * from './ui/MonographPages'
