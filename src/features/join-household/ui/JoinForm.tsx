import { printedInvitationCode, readInvitationCode } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { wordRefusal } from '@/entities/household'
import { playHaptic } from '@/shared/haptics'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { Button, FormScreen, Text, TextField } from '@/shared/ui'
import { previewInvitation } from '../model/join'
import { Acceptance } from './Acceptance'
import { InvitationScanner } from './InvitationScanner'

const LONGEST_PASTE = 1000

export function JoinForm() {
  const t = useT()
  const account = useAccount()
  const [typed, setTyped] = useState('')
  const [fault, setFault] = useState<string>()
  const [isScanning, setIsScanning] = useState(false)
  const preview = useMutation({
    mutationFn: (code: string) => previewInvitation(account, code),
    onError: error => setFault(wordRefusal(error)),
  })
  if (preview.data) return <Acceptance invitation={preview.data} />

  function handleContinue() {
    const code = readInvitationCode(typed)
    if (code) preview.mutate(code)
    else setFault(t('sharing.join.incomplete'))
  }

  function handleType(text: string) {
    setTyped(text)
    setFault(undefined)
  }

  function handleScan(code: string) {
    playHaptic('scanned')
    setIsScanning(false)
    handleType(printedInvitationCode(code))
    preview.mutate(code)
  }

  return (
    <FormScreen
      footer={<Button size='large' label={t('common.continue')} loading={preview.isPending} onPress={handleContinue} />}
    >
      <Text tone='secondary'>{t('sharing.join.about')}</Text>
      <TextField
        label={t('sharing.join.code')}
        value={typed}
        error={fault}
        keyboardType='number-pad'
        maxLength={LONGEST_PASTE}
        onChangeText={handleType}
        onSubmitEditing={handleContinue}
      />
      {isScanning ? (
        <InvitationScanner onCode={handleScan} />
      ) : (
        <Button
          variant='outlined'
          icon='qrcode-scan'
          label={t('sharing.join.scan')}
          onPress={() => setIsScanning(true)}
        />
      )}
    </FormScreen>
  )
}
