import { finishFirstRun } from '@/features/first-run'
import * as i18n from '@/shared/i18n'
import * as navigation from '@/shared/navigation'
import * as records from '@/shared/records'
import * as session from '@/shared/session'

// `sklyanka.navigate('Cabinet')` in the browser's console, or in a test, goes straight to a screen.
Object.assign(globalThis, { sklyanka: { ...i18n, ...navigation, ...records, ...session, finishFirstRun } })
