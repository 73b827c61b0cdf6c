import { MAX_ADDRESS_LENGTH } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { useLoginLapsed } from '@/shared/session'
import { Button, FormScreen, Segments, TextField } from '@/shared/ui'
import type { Channel, SignInFlow } from '../model/useSignIn'
import { ProblemBanner } from './ProblemBanner'
import { StepHeading } from './StepHeading'

const CHANNELS: Channel[] = ['email', 'phone']
const inputs = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.ru' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+7 900 000-00-00' },
} as const

export type TypedAddresses = Record<Channel, string> & { channel: Channel }

interface AddressStepProps {
  flow: SignInFlow
  typed: TypedAddresses
  onChange: (typed: TypedAddresses) => void
}

export function AddressStep({ flow, typed, onChange }: AddressStepProps) {
  const t = useT()
  const isLapsed = useLoginLapsed()
  const { channel } = typed
  const handleSend = () => flow.sendCode(typed[channel])
  const handleChange = (change: Partial<TypedAddresses>) => {
    flow.clearProblem()
    onChange({ ...typed, ...change })
  }
  return (
    <FormScreen
      footer={<Button size='large' label={t('account.getCode')} loading={flow.isSending} onPress={handleSend} />}
    >
      <StepHeading
        icon='account-heart-outline'
        title={t('account.heading')}
        hint={t(isLapsed ? 'account.lapsed' : 'account.why')}
      />
      <ProblemBanner problem={flow.problem} onRetry={handleSend} />
      <Segments
        label={t('account.channel')}
        options={CHANNELS.map(value => ({ value, label: t(`account.${value}.name`) }))}
        value={channel}
        onChange={next => handleChange({ channel: next })}
      />
      <TextField
        key={channel}
        {...inputs[channel]}
        label={t(`account.${channel}.label`)}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        maxLength={MAX_ADDRESS_LENGTH}
        value={typed[channel]}
        onChangeText={text => handleChange({ [channel]: text })}
        onSubmitEditing={handleSend}
        error={flow.problem === 'invalid_address' ? t(`account.${channel}.invalid`) : undefined}
      />
    </FormScreen>
  )
}
