import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'
import { WhenLoaded } from './WhenLoaded'

interface ForEditorsProps {
  children: ReactNode
}

/** Goes round every control that changes the household's records. */
export function ForEditors({ children }: ForEditorsProps) {
  return useCanEdit() ? children : null
}

/** For a screen that is a form. A viewer comes to one only by a change of role while it is open. */
export function ScreenForEditors({ children }: ForEditorsProps) {
  const t = useT()
  const navigation = useAppNavigation()
  if (useCanEdit()) return children
  return (
    <Screen>
      <WhenLoaded>
        <EmptyState
          icon='eye-outline'
          tone='grey'
          title={t('sharing.viewOnly.title')}
          hint={t('sharing.viewOnly.hint')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </WhenLoaded>
    </Screen>
  )
}
