import { SIGN_IN_CODE_LENGTH } from '@sklyanka/core'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { Button, FormScreen, Stack, TextField } from '@/shared/ui'
import type { SignInFlow } from '../model/useSignIn'
import { ProblemBanner } from './ProblemBanner'
import { ResendButton } from './ResendButton'
import { StepHeading } from './StepHeading'

interface CodeStepProps {
  flow: SignInFlow
  address: string
  sentAt: number
}

export function CodeStep({ flow, address, sentAt }: CodeStepProps) {
  const t = useT()
  const [code, setCode] = useState('')
  const channel = address.includes('@') ? 'email' : 'phone'
  const isComplete = code.length === SIGN_IN_CODE_LENGTH

  const handleChangeText = (text: string) => {
    // No maxLength: it would cut a pasted "123 456" short.
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
    if (digits === code) return
    setCode(digits)
    flow.clearProblem()
    if (digits.length === SIGN_IN_CODE_LENGTH) flow.verify(digits)
  }
  const handleVerify = () => flow.verify(code)
  const handleResend = () => {
    setCode('')
    flow.sendCode(address)
  }

  return (
    <FormScreen
      footer={
        <Button
          size='large'
          label={t('account.signIn')}
          disabled={!isComplete}
          loading={flow.isVerifying}
          onPress={handleVerify}
        />
      }
    >
      <StepHeading
        icon={channel === 'email' ? 'email-fast-outline' : 'message-processing-outline'}
        title={t('account.enterCode')}
        hint={t(flow.sent?.unconfirmed ? 'account.codeUnconfirmed' : 'account.codeSent', { address })}
      />
      <ProblemBanner problem={flow.problem} onRetry={isComplete ? handleVerify : handleResend} />
      <TextField
        autoFocus
        label={t('account.code')}
        inputMode='numeric'
        autoComplete='one-time-code'
        style={styles.digits}
        value={code}
        onChangeText={handleChangeText}
        error={flow.problem === 'wrong_code' ? t('account.wrongCode') : undefined}
      />
      <Stack gap='none'>
        <ResendButton sentAt={sentAt} loading={flow.isSending} onPress={handleResend} />
        <Button variant='text' label={t(`account.${channel}.change`)} onPress={flow.changeAddress} />
      </Stack>
    </FormScreen>
  )
}

const styles = StyleSheet.create({ digits: { fontSize: 20, fontWeight: '500', letterSpacing: 6 } })
