import { faceOf } from '@sklyanka/core'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { radius, spacing } from '@/shared/theme'
import { Button, Card, FacePicker, FaceTile, Icon, RowLabel, Sheet, Stack, useSheet } from '@/shared/ui'
import type { ItemEditor } from '../model/useItemForm'

export function FaceField({ form: { control }, fill }: ItemEditor) {
  const t = useT()
  const sheet = useSheet()
  const face = useWatch({ control, compute: faceOf })
  return (
    <>
      <Card onPress={sheet.open} style={styles.field}>
        <FaceTile {...face} size={44} />
        <RowLabel title={t('face.title')} hint={t('face.hint')} />
        <Icon name='chevron-right' tone='secondary' />
      </Card>
      <Sheet
        title={t('face.title')}
        footer={<Button size='large' label={t('common.done')} onPress={sheet.close} />}
        {...sheet.props}
      >
        <Stack align='center'>
          <FaceTile {...face} size={96} />
        </Stack>
        <FacePicker value={face} onChange={chosen => fill({ face: chosen })} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: spacing.sm, borderRadius: radius.control },
})
