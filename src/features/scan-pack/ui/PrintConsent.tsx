import { Image, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { AlertCard, Row, Stack, SwitchRow, Text, useLargeText } from '@/shared/ui'
import { usePrintConsent } from '../model/print-consent'

interface PrintConsentCardProps {
  /** The picture that would be sent. */
  uri: string | undefined
  onAnswer: (isGiven: boolean) => void
}

export function PrintConsentCard({ uri, onAnswer }: PrintConsentCardProps) {
  const t = useT()
  const styles = useStyles()
  const Layout = useLargeText() ? Stack : Row
  return (
    <AlertCard
      tone='blue'
      icon='text-recognition'
      title={t('scan.consent.title')}
      actions={[
        { label: t('scan.consent.allow'), onPress: () => onAnswer(true) },
        { label: t('scan.consent.refuse'), onPress: () => onAnswer(false) },
      ]}
    >
      <Layout gap='sm' align='stretch'>
        <Text variant='small'>{t('scan.consent.text')}</Text>
        <View accessible role='img' aria-label={t('scan.consent.picture')} style={styles.picture}>
          {uri ? <Image source={{ uri }} resizeMode='contain' style={styles.picture} /> : null}
        </View>
      </Layout>
    </AlertCard>
  )
}

export function PrintConsentRow() {
  const t = useT()
  const [isGiven = false, setConsent] = usePrintConsent()
  return (
    <SwitchRow
      icon='text-recognition'
      label={t('scan.consent.setting')}
      hint={t('scan.consent.settingHint')}
      value={isGiven}
      onChange={setConsent}
    />
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: { width: 60, height: 100, borderRadius: radius.control, backgroundColor: colors.black },
}))
