import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { awaitsAttention, CheckCard, forgetChecks, useChecks } from '@/entities/pack-check'
import { refreshVerdicts } from '@/features/watch-recalls'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useAccount } from '@/shared/session'
import { spacing } from '@/shared/theme'
import { Button, confirm, Disclaimer, EmptyState, ListScreen, Stack, trySaving } from '@/shared/ui'

export function RecentChecksScreen({ navigation }: ScreenProps<'RecentChecks'>) {
  const t = useT()
  const account = useAccount()
  const checks = useChecks()
  useFocusEffect(useCallback(() => void refreshVerdicts(account), [account]))

  async function handleClear() {
    const question = { title: t('scan.recent.clearQuestion'), message: t('scan.recent.clearText') }
    if (await confirm({ ...question, confirmLabel: t('common.clear'), destructive: true }))
      await trySaving(() => forgetChecks(account, check => !awaitsAttention(check)))
  }

  const ending = (
    <Stack>
      {!checks.every(awaitsAttention) && <Button variant='text' label={t('scan.recent.clear')} onPress={handleClear} />}
      <Disclaimer />
    </Stack>
  )

  return (
    <ListScreen
      gap={0}
      data={checks}
      keyExtractor={check => check.id}
      renderItem={({ item }) => (
        <CheckCard check={item} onPress={() => navigation.navigate('CheckResult', { checkId: item.id })} />
      )}
      ListFooterComponent={checks.length ? ending : null}
      ListFooterComponentStyle={{ marginTop: spacing.md }}
      empty={
        <EmptyState
          picture='scan'
          title={t('scan.recent.empty')}
          hint={t('scan.recent.emptyHint')}
          action={{
            label: t('scan.recent.scan'),
            icon: 'barcode-scan',
            onPress: () => navigation.popTo('Scanner', {}, { merge: true }),
          }}
        />
      }
    />
  )
}
