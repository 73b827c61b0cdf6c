import { ActivityIndicator, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles, useTheme } from '@/shared/theme'
import { Icon, type IconName } from '../basics/Icon'
import { IconButton } from '../basics/IconButton'
import { Input, type InputProps } from './Input'

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  /** Names the field, and is its placeholder unless another is given. */
  label: string
  value: string
  onChangeText: (text: string) => void
  icon?: IconName
  loading?: boolean
}

export function SearchField({ label, icon = 'magnify', loading, ...input }: SearchFieldProps) {
  const t = useT()
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View style={styles.box}>
      <View style={styles.sign}>
        {loading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
        ) : (
          <Icon name={icon} tone='secondary' />
        )}
      </View>
      <Input
        role='searchbox'
        aria-label={label}
        placeholder={label}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon='close' tone='grey' label={t('common.clear')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  sign: { alignItems: 'center', width: sizes.target },
  input: { flex: 1, minWidth: 0, minHeight: sizes.field - 2 },
}))
