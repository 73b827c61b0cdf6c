import { ConsentText, OperatorCard, useOperator } from '@/entities/operator'
import { useFormat, useT } from '@/shared/i18n'
import { useNeedsConsent, useUser } from '@/shared/session'
import { FactLine, Screen, SectionTitle, Text } from '@/shared/ui'

export function PrivacyScreen() {
  const t = useT()
  const format = useFormat()
  const consentedAt = useUser()?.consentedAt
  const needsConsent = useNeedsConsent()
  const { data: operator } = useOperator()
  const paragraphs = operator ? (operator.policy ?? t('account.about.privacy.noPolicy')).split(/\n\s*\n/) : []

  return (
    <Screen>
      <SectionTitle title={t('account.about.privacy.phone')} />
      <Text>{t('account.about.privacy.onlyOurServer')}</Text>
      <Text>{t('account.about.privacy.packPhotos')}</Text>
      <Text>{t('account.about.privacy.mlKit')}</Text>

      <SectionTitle title={t('account.consent.title')} />
      {consentedAt && !needsConsent ? (
        <FactLine
          icon='check-circle-outline'
          text={t('account.about.privacy.given', { when: format.dateTime(consentedAt) })}
        />
      ) : (
        <FactLine icon='information-outline' text={t('account.about.privacy.notGiven')} />
      )}
      <ConsentText />

      <SectionTitle title={t('account.about.privacy.policy')} />
      <OperatorCard />
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Screen>
  )
}
