import { batchKey } from '@sklyanka/core'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { batchInput } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { Button, IconButton, KeyValueRow, Row, Sheet, Stack, TextField, useSheet } from '@/shared/ui'

interface BatchRowProps {
  batch: string
  onCorrect: (batch: string) => void
}

function Correction({ batch, onCorrect }: BatchRowProps) {
  const t = useT()
  const [text, setText] = useState(batch)
  const isBlank = !batchKey(text)
  const handleSubmit = () => isBlank || onCorrect(text.trim())
  return (
    <>
      <TextField
        {...batchInput}
        autoFocus
        label={t('scan.entry.batch')}
        hint={t('scan.entry.where')}
        error={isBlank ? t('scan.entry.batchRequired') : undefined}
        value={text}
        onChangeText={setText}
        enterKeyHint='go'
        onSubmitEditing={handleSubmit}
      />
      <Button size='large' label={t('scan.result.checkAgain')} onPress={handleSubmit} />
    </>
  )
}

export function BatchRow({ batch, onCorrect }: BatchRowProps) {
  const t = useT()
  const sheet = useSheet()

  function handleCorrect(corrected: string) {
    sheet.close()
    onCorrect(corrected)
  }

  return (
    <Row gap='none'>
      <Stack grow>
        <KeyValueRow label={t('scan.result.batch')} value={batch} />
      </Stack>
      <IconButton
        icon='pencil-outline'
        tone='grey'
        label={t('scan.result.correctBatch')}
        onPress={sheet.open}
        style={styles.edit}
      />
      <Sheet title={t('scan.result.correctBatch')} {...sheet.props}>
        <Correction batch={batch} onCorrect={handleCorrect} />
      </Sheet>
    </Row>
  )
}

const styles = StyleSheet.create({ edit: { marginVertical: -9, marginRight: -10 } })
