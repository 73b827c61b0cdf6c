export { deleteAccount, endLogin, requestSignInCode, restoreSession, signInWithCode, startSession } from './login'
export { syncProfile, updateProfile } from './profile'
export { getUser, isLoginLapsed, onUserChange, sessionReady, useLoginLapsed, useUser } from './state'
export { onLocalWipe } from './wipe'
