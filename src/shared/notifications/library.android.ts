// Notifee's receivers return before their work is done, and the phone may then sleep. This fork of it waits for them.
export * from 'react-native-notify-kit'
export { default } from 'react-native-notify-kit'
