import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { MenuRow, RowGroup, Screen } from '@/shared/ui'
import { AccountCard } from './AccountCard'
import { MENU } from './menu'

export function MoreScreen() {
  const t = useT()
  return (
    <Screen>
      <AccountCard />
      {MENU.map(({ section, tone, entries }) => (
        <RowGroup key={section} title={t(`more.sections.${section}`)}>
          {entries.map(({ route, icon }) => (
            <MenuRow
              key={route}
              icon={icon}
              tone={tone}
              title={t(`more.${route}.title`)}
              hint={t(`more.${route}.hint`)}
              onPress={() => navigate(route)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  )
}
