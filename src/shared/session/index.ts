export { type Account, type AccountService, accountState, perAccount, requestOptionsOf } from './account'
export { AccountProvider, useAccount } from './AccountProvider'
export { autoSync } from './auto-sync'
export {
  giveConsent,
  needsConsent,
  noteConsentAsked,
  refreshConsent,
  useNeedsConsent,
  useShouldAskConsent,
} from './consent'
export { currentAccount, useOpenAccount } from './current-account'
export { liveUpdates } from './live'
export { deleteAccount, endLogin, requestSignInCode, signInWithCode, startSession } from './login'
export { syncProfile, updateProfile } from './profile'
export { refreshWithCabinet } from './refresh-with-cabinet'
export { getUser, isLoginLapsed, onUserChange, useLoginLapsed, useUser } from './state'
export { switchHousehold } from './switch-household'
