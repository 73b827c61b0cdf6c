// iOS stays on Notifee, since the fork that Android uses turns a repeat into a few dozen one-shots.
export * from '@notifee/react-native'
export { default } from '@notifee/react-native'
