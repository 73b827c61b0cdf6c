// Both libraries register the same native module, so each platform links one: see src/shared/notifications/library.ts.
module.exports = {
  dependencies: {
    '@notifee/react-native': { platforms: { android: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
  },
}
