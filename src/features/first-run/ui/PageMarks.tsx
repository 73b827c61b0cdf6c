import { View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Row } from '@/shared/ui'

interface PageMarksProps {
  current: number
  total: number
}

export function PageMarks({ current, total }: PageMarksProps) {
  const t = useT()
  const styles = useStyles()
  return (
    <Row accessible role='img' aria-label={t('firstRun.position', { page: current + 1, total })} justify='center'>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.mark, index === current && styles.current]} />
      ))}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mark: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  current: { width: 24, backgroundColor: colors.brand },
}))
