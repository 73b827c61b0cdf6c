import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import type { TextKey } from '@/shared/i18n'
import type { RouteName, ScreenProps } from '@/shared/navigation'

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>
  title: TextKey
  /** A guest signs in first, and then gets this screen with its params. */
  needsAccount?: boolean
  options?: NativeStackNavigationOptions
}

export type ScreenGroup = { [Name in RouteName]?: ScreenEntry<Name> }
