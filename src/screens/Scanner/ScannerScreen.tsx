import type { PackCode } from '@sklyanka/core'
import { useLayoutEffect, useState } from 'react'
import { askForCheck } from '@/features/check-pack'
import { CameraTrouble, PackEntryForm, Viewfinder } from '@/features/scan-pack'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { usePermission } from '@/shared/permissions'
import { useAccount } from '@/shared/session'

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const t = useT()
  const account = useAccount()
  const { intent = 'check', placeId } = route.params ?? {}
  const permission = usePermission('camera')
  const [hasFailed, setHasFailed] = useState(false)
  const [packsChecked, setPacksChecked] = useState(0)
  const state = hasFailed ? 'unavailable' : permission.state
  const trouble = state === 'granted' ? undefined : state

  useLayoutEffect(() => navigation.setOptions({ headerShown: !!trouble }), [navigation, trouble])

  async function handlePack({ batch, ...code }: PackCode) {
    if (!batch) return navigation.navigate('PackEntry', { code, placeId })
    navigation.navigate('CheckResult', { checkId: await askForCheck(account, { ...code, batch }), placeId })
    setPacksChecked(count => count + 1)
  }

  if (trouble) {
    const handleRetry = hasFailed ? () => setHasFailed(false) : permission.askAgain
    // The key empties the form for the next pack.
    return (
      <PackEntryForm
        key={packsChecked}
        notice={<CameraTrouble state={trouble} onRetry={handleRetry} />}
        onCheck={handlePack}
      />
    )
  }

  return (
    <Viewfinder
      title={t(`scan.camera.${intent}`)}
      allowed={state === 'granted'}
      onPack={handlePack}
      onManualEntry={() => navigation.navigate('PackEntry', { placeId })}
      onFailure={() => setHasFailed(true)}
    />
  )
}
