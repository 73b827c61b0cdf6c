import { memoize } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import type { Theme } from './themes'
import { useTheme } from './useTheme'

/** Gives a hook whose styles are built once per theme and shared by every instance of the component. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const stylesFor = memoize((theme: Theme): Styles => StyleSheet.create(build(theme)))
  return function useStyles(): Styles {
    return stylesFor(useTheme())
  }
}
