import { createPersistedStore } from '@/shared/storage'
import { Disclaimer } from '@/shared/ui'

const useBanner = createPersistedStore('disclaimer', { dismissed: false })

export function DisclaimerBanner() {
  return useBanner().dismissed ? null : <Disclaimer onDismiss={() => useBanner.setState({ dismissed: true })} />
}
