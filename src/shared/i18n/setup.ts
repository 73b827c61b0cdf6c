// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import i18next, { type ParseKeys } from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'
import { phoneLanguageAmong } from '../locale'
import { createPersistedStore } from '../storage'
import * as en from './locales/en'
import * as ru from './locales/ru'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const LANGUAGES = ['ru', 'en'] as const
export type Language = (typeof LANGUAGES)[number]
export type LanguageChoice = Language | 'system'
export type TextKey = ParseKeys

export const useLanguageChoice = createPersistedStore<{ choice: LanguageChoice }>('language', { choice: 'system' })

const resolve = (choice: LanguageChoice) => (choice === 'system' ? (phoneLanguageAmong(LANGUAGES) ?? 'ru') : choice)

void i18next.use(initReactI18next).init({
  lng: resolve(useLanguageChoice.getState().choice),
  resources: { en: { translation: { ...en } }, ru: { translation: { ...ru } } },
  initAsync: false,
  // Screens draw text as text; what parses markup escapes for itself.
  interpolation: { escapeValue: false },
})
useLanguageChoice.subscribe(({ choice }) => void i18next.changeLanguage(resolve(choice)))

export const t = i18next.t
export const useT = () => useTranslation().t

export const currentLanguage = () => i18next.language as Language
export const useLanguage = () => useTranslation().i18n.language as Language

export function onLanguageChange(listener: () => unknown) {
  i18next.on('languageChanged', listener)
  return () => i18next.off('languageChanged', listener)
}
