import { QueryClient } from '@tanstack/react-query'
import { apiErrorOf } from './errors'
import { isOnline } from './network'

const mayPassNextTime = (error: unknown) => isOnline() && (apiErrorOf(error)?.status ?? 500) >= 500

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and its screen says so. A paused order would be sent at a time nobody chose.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && mayPassNextTime(error),
      },
      mutations: { networkMode: 'always' },
    },
  })
