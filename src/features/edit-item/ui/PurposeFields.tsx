import { MAX_PURPOSE_LENGTH, MAX_PURPOSES, plainWording, PURPOSES, purposesSchema } from '@sklyanka/core'
import { union, upperFirst, xor } from 'es-toolkit'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { purposeInWords, usePurposesInUse } from '@/entities/cabinet-item'
import { useT } from '@/shared/i18n'
import { Button, Chip, PickerField, Row, Sheet, TextField, useSheet } from '@/shared/ui'
import type { ItemEditor } from '../model/useItemForm'

export function PurposeFields({ form: { control }, fill }: ItemEditor) {
  const t = useT()
  const sheet = useSheet()
  const chosen = useWatch({ control, name: 'purposes' })
  const offered = union(union<string>(PURPOSES, usePurposesInUse()), chosen)
  const [typed, setTyped] = useState('')
  const own = upperFirst(typed.trim())
  const isOwnValid = !own || purposesSchema.safeParse([...chosen, own]).success

  function addOwn() {
    if (!own || !isOwnValid) return
    const known = offered.find(purpose => plainWording(purposeInWords(purpose)) === plainWording(own))
    fill({ purposes: union(chosen, [known ?? own]) })
    setTyped('')
  }

  function handleClose() {
    addOwn()
    sheet.props.onClose()
  }

  return (
    <>
      <PickerField
        label={t('purposes.title')}
        hint={chosen.length > 0 ? undefined : t('purposes.hint')}
        icon='tag-outline'
        text={chosen.map(purposeInWords).join(', ')}
        onPress={sheet.open}
      />
      <Sheet visible={sheet.props.visible} title={t('purposes.title')} onClose={handleClose}>
        <Row wrap role='group' aria-label={t('purposes.title')}>
          {offered.map(purpose => (
            <Chip
              key={purpose}
              label={purposeInWords(purpose)}
              selected={chosen.includes(purpose)}
              disabled={chosen.length >= MAX_PURPOSES && !chosen.includes(purpose)}
              onPress={() => fill({ purposes: xor(chosen, [purpose]) })}
            />
          ))}
        </Row>
        <TextField
          label={t('purposes.own')}
          maxLength={MAX_PURPOSE_LENGTH}
          value={typed}
          error={isOwnValid ? undefined : t('purposes.invalid', { most: MAX_PURPOSES })}
          onChangeText={setTyped}
          onSubmitEditing={addOwn}
        />
        <Button size='large' label={t('common.done')} disabled={!isOwnValid} onPress={handleClose} />
      </Sheet>
    </>
  )
}
