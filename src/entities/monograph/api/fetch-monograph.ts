import { monographSchema } from '@sklyanka/core'
import { api } from '@/shared/api'

export const fetchMonograph = async (productId: string) =>
  monographSchema.parse((await api.get<unknown>(`/products/${encodeURIComponent(productId)}/monograph`)).data)
