import { useState } from 'react'
import { useT } from '@/shared/i18n'
import { Card, ListScreen, MenuRow, Stack, Text } from '@/shared/ui'
import notices from './notices.json'

function NoticeRow({ name, licence, text }: (typeof notices)[number]) {
  const [isOpen, setOpen] = useState(false)
  if (!text) return <MenuRow title={name} hint={licence} />
  return (
    <>
      <MenuRow
        title={name}
        hint={licence}
        chevron={isOpen ? 'up' : 'down'}
        ruled={!isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Card>
          <Text variant='small'>{text}</Text>
        </Card>
      )}
    </>
  )
}

export function LicencesScreen() {
  const t = useT()
  return (
    <ListScreen
      gap={0}
      header={
        <Stack gap='sm'>
          <Text>{t('account.about.licences.map')}</Text>
          <Text>{t('account.about.licences.libraries')}</Text>
        </Stack>
      }
      data={notices}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => <NoticeRow {...item} />}
    />
  )
}
