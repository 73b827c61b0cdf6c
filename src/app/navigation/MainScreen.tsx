import { useSimpleMode } from '@/features/simple-mode'
import { SimpleModeScreen } from '@/screens/SimpleMode'
import type { ScreenProps } from '@/shared/navigation'
import { TabBar } from './TabBar'

/** The simple mode takes the place of the tabs, so a reminder, or any other link to a tab, leads into it. */
export function MainScreen({ route: { params } }: ScreenProps<'Tabs'>) {
  const simple = useSimpleMode()
  const confirmDoseIds = params?.screen === 'Today' ? params.params?.confirmDoseIds : undefined
  return simple ? <SimpleModeScreen {...simple} confirmDoseIds={confirmDoseIds} /> : <TabBar />
}
