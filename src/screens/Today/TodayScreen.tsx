import { Disclaimer, Screen } from '@/shared/ui'

export function TodayScreen() {
  return (
    <Screen>
      <Disclaimer />
    </Screen>
  )
}
