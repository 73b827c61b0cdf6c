import { Disclaimer, Screen } from '@/shared/ui'

export function HomeScreen() {
  return (
    <Screen>
      <Disclaimer />
    </Screen>
  )
}
