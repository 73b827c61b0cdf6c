import { useMutation } from '@tanstack/react-query'
import { noop } from 'es-toolkit'
import { useEffect } from 'react'
import { ConsentText, OperatorCard } from '@/entities/operator'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { giveConsent, noteConsentAsked, refreshConsent } from '@/shared/session'
import { Button, Screen, showToast, Stack, Text } from '@/shared/ui'

interface ConsentStepProps {
  onPutOff: () => void
}

export function ConsentStep({ onPutOff }: ConsentStepProps) {
  const t = useT()
  const navigation = useAppNavigation()
  const agreeing = useMutation({
    mutationFn: giveConsent,
    onError: () => showToast(t('account.problems.unreachable'), { kind: 'error' }),
  })
  useEffect(() => {
    noteConsentAsked()
    refreshConsent().catch(noop)
  }, [])

  return (
    <Screen
      footer={
        <Button
          size='large'
          label={t('account.consent.agree')}
          loading={agreeing.isPending}
          onPress={() => agreeing.mutate()}
        />
      }
    >
      <Stack gap='sm'>
        <Text role='heading' variant='title'>
          {t('account.consent.title')}
        </Text>
        <Text tone='secondary'>{t('account.consent.hint')}</Text>
      </Stack>
      <OperatorCard />
      <ConsentText />
      <Stack gap='none'>
        <Button
          variant='text'
          label={t('account.about.privacy.policy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button variant='text' label={t('account.consent.later')} onPress={onPutOff} />
      </Stack>
    </Screen>
  )
}
