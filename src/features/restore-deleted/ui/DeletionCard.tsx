import { faceOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { ForEditors } from '@/entities/household'
import { describeChange } from '@/entities/record'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Button, Card, FaceTile, IconCircle, Row, RowLabel, Stack, Text } from '@/shared/ui'
import { type Deletion, restoreDeletion } from '../model/useDeletions'

interface DeletionCardProps {
  deletion: Deletion
}

export function DeletionCard({ deletion }: DeletionCardProps) {
  const t = useT()
  const household = useHousehold()
  const { icon, title, hint } = describeChange(household, deletion, deletion.record.removedAt)
  const belongings = compact(
    (['schedules', 'prescriptions'] as const).map(kind => {
      const count = deletion.belongings.filter(other => other.kind === kind).length
      return count > 0 && t(`people.${kind}`, { count })
    }),
  ).join(', ')

  return (
    <Card>
      <Row gap='md'>
        {deletion.kind === 'cabinet' ? (
          <FaceTile {...faceOf(deletion.record)} size={40} />
        ) : (
          <IconCircle icon={icon} tone='grey' />
        )}
        <RowLabel title={title} hint={hint} />
      </Row>
      <Stack gap='none'>
        {deletion.hasKeptEdit && (
          <Text variant='label' tone='amber'>
            {t('deleted.hasKeptEdit')}
          </Text>
        )}
        <Text variant='small' tone='secondary'>
          {compact([
            belongings && t('deleted.with', { belongings }),
            t('deleted.daysLeft', { count: deletion.daysLeft }),
          ]).join(' ')}
        </Text>
      </Stack>
      <ForEditors>
        <Button
          variant='tinted'
          icon='restore'
          label={t('deleted.restore')}
          aria-label={t('deleted.restoreNamed', { name: title })}
          onPress={() => restoreDeletion(household, deletion)}
        />
      </ForEditors>
    </Card>
  )
}
