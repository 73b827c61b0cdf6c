import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { MenuRow, Screen, SectionTitle, Stack } from '@/shared/ui'
import { AccountCard } from './AccountCard'
import { MENU } from './menu'

export function MoreScreen() {
  const t = useT()
  return (
    <Screen>
      <AccountCard />
      {MENU.map(({ section, entries }) => (
        <Stack key={section} gap='none'>
          <SectionTitle title={t(`more.sections.${section}`)} />
          {entries.map(({ route, icon }, index) => (
            <MenuRow
              key={route}
              icon={icon}
              title={t(`more.${route}.title`)}
              hint={t(`more.${route}.hint`)}
              ruled={index < entries.length - 1}
              onPress={() => navigate(route)}
            />
          ))}
        </Stack>
      ))}
    </Screen>
  )
}
