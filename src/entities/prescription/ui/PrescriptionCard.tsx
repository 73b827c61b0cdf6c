import { type Day, isPrescriptionExpired, photosOf, type Prescription } from '@sklyanka/core'
import { View } from 'react-native'
import { PersonTag } from '@/entities/person'
import { Photo } from '@/entities/photo'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Card, Icon, Row, Stack, Text } from '@/shared/ui'
import { ValidityBadge } from './ValidityBadge'

interface PrescriptionCardProps {
  prescription: Prescription
  onPress: () => void
}

export function PrescriptionCard({ prescription, onPress }: PrescriptionCardProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const { title, doctorSpecialty, issuedOn, validUntil, personId } = prescription
  const isExpired = isPrescriptionExpired(prescription, useToday())
  const photos = photosOf('prescriptions', prescription)
  const dated = (day: Day) => ({ day: format.day(day, 'dd.MM.yyyy') })

  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <Photo photo={photos[0]} style={styles.cover} />
        {photos.length > 1 && (
          <Row aria-hidden gap='xs' style={styles.count}>
            <Icon name='image-multiple-outline' tone='onFill' size={14} />
            <Text variant='caption' tone='onFill'>
              {photos.length}
            </Text>
          </Row>
        )}
      </View>
      <Stack gap='xs' style={styles.words}>
        <Text variant='strong' numberOfLines={3}>
          {title}
        </Text>
        {doctorSpecialty ? (
          <Text variant='small' numberOfLines={2}>
            {doctorSpecialty}
          </Text>
        ) : null}
        <View>
          <Text variant='small' tone='secondary'>
            {t('prescriptions.card.issued', dated(issuedOn))}
          </Text>
          {validUntil ? (
            <Text variant='small' tone={isExpired ? 'red' : 'secondary'}>
              {t('prescriptions.card.until', dated(validUntil))}
            </Text>
          ) : null}
        </View>
        <PersonTag personId={personId} />
      </Stack>
      <View style={styles.validity}>
        <ValidityBadge prescription={prescription} />
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 4 / 3, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  words: { padding: 12 },
  validity: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  count: {
    position: 'absolute',
    bottom: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
}))
