import { MAX_HOUSEHOLD_NAME_LENGTH } from '@sklyanka/core'
import { useState } from 'react'
import { useHouseholdAction } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { Button, Sheet, TextField } from '@/shared/ui'

interface NameSheetProps {
  label: string
  name: string | undefined
  onSave: (name: string) => Promise<unknown>
  visible: boolean
  onClose: () => void
}

function NameForm({ label, name, onSave, onClose }: NameSheetProps) {
  const t = useT()
  const [typed, setTyped] = useState(name ?? '')
  const { run, isPending } = useHouseholdAction()
  const handleSave = () => typed.trim() && run(() => onSave(typed.trim()).then(onClose))
  return (
    <>
      <TextField
        label={label}
        value={typed}
        error={typed.trim() ? undefined : t('common.required')}
        maxLength={MAX_HOUSEHOLD_NAME_LENGTH}
        onChangeText={setTyped}
        onSubmitEditing={handleSave}
      />
      <Button size='large' label={t('common.save')} loading={isPending} onPress={handleSave} />
    </>
  )
}

export function NameSheet(props: NameSheetProps) {
  return (
    <Sheet visible={props.visible} title={props.label} onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  )
}
