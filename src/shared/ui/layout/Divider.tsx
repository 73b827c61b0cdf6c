import { View } from 'react-native'
import { makeStyles } from '@/shared/theme'

export function Divider() {
  return <View style={useStyles().rule} />
}

const useStyles = makeStyles(({ colors }) => ({ rule: { height: 1, backgroundColor: colors.border } }))
