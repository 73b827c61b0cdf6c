import { HOUR_MS, operatorSchema } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { api } from '@/shared/api'

export const useOperator = () =>
  useQuery({
    queryKey: ['operator'],
    queryFn: async () => operatorSchema.parse((await api.get('/operator', { anonymous: true })).data),
    staleTime: HOUR_MS,
  })
