import { askForCheck } from '@/features/check-pack'
import { finishFirstRun } from '@/features/first-run'
import { queryClient } from '@/shared/api'
import * as i18n from '@/shared/i18n'
import * as navigation from '@/shared/navigation'
import * as records from '@/shared/records'
import * as session from '@/shared/session'
import { hideToast } from '@/shared/ui/overlays/toast'

// `sklyanka.navigate('Cabinet')` in the browser's console, or in a test, goes straight to a screen.
Object.assign(globalThis, {
  sklyanka: { ...i18n, ...navigation, ...records, ...session, askForCheck, finishFirstRun, hideToast, queryClient },
})
