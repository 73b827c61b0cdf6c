import { useIsFocused } from '@react-navigation/native'
import { readInvitationQr } from '@sklyanka/core'
import { useState } from 'react'
import { View } from 'react-native'
import { CodeCamera } from '@/shared/camera'
import { useT } from '@/shared/i18n'
import { usePermission } from '@/shared/permissions'
import { makeStyles } from '@/shared/theme'
import { AlertCard, Text } from '@/shared/ui'

export function InvitationScanner({ onCode }: { onCode: (code: string) => void }) {
  const t = useT()
  const styles = useStyles()
  const isInFront = useIsFocused()
  const { state } = usePermission('camera')
  const [hasFailed, setHasFailed] = useState(false)
  const [seesOtherCode, setSeesOtherCode] = useState(false)
  if (hasFailed || (state && state !== 'granted'))
    return <AlertCard announce tone='blue' icon='camera-off-outline' message={t('sharing.join.noCamera')} />

  function handleCode({ text }: { text: string }) {
    const code = readInvitationQr(text)
    if (code) onCode(code)
    else setSeesOtherCode(true)
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {state && isInFront && <CodeCamera torch={false} onCode={handleCode} onFailure={() => setHasFailed(true)} />}
      </View>
      <Text aria-live='polite' variant='small' tone={seesOtherCode ? 'amber' : 'secondary'} centered>
        {t(seesOtherCode ? 'sharing.join.otherCode' : 'sharing.join.aim')}
      </Text>
    </>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  viewfinder: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.black },
}))
