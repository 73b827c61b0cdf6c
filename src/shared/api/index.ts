export { api } from './client'
export { type ApiError, apiErrorOf } from './errors'
export { isOnline, onReconnect, useOnline, watchNetwork } from './network'
export { createQueryClient } from './query-client'
