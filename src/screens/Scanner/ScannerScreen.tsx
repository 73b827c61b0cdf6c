import { useLayoutEffect, useState } from 'react'
import { askForCheck } from '@/features/check-pack'
import { CameraTrouble, PackEntryForm, PackScanner, type PackToCheck } from '@/features/scan-pack'
import type { ScreenProps } from '@/shared/navigation'
import { usePermission } from '@/shared/permissions'
import { useCanEdit } from '@/shared/records'
import { useAccount } from '@/shared/session'

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const account = useAccount()
  const mayAdd = useCanEdit() && !account.isGuest
  const { intent = 'check', placeId } = route.params ?? {}
  const permission = usePermission('camera')
  const [hasFailed, setHasFailed] = useState(false)
  const [packsChecked, setPacksChecked] = useState(0)
  const state = hasFailed ? 'unavailable' : permission.state
  const trouble = state === 'granted' ? undefined : state

  useLayoutEffect(() => navigation.setOptions({ headerShown: !!trouble }), [navigation, trouble])

  async function handleCheck(pack: PackToCheck) {
    navigation.navigate('CheckResult', { checkId: await askForCheck(account, pack), placeId })
    setPacksChecked(count => count + 1)
  }

  if (trouble) {
    const handleRetry = hasFailed ? () => setHasFailed(false) : permission.askAgain
    // The key empties the form for the next pack.
    return (
      <PackEntryForm
        key={packsChecked}
        notice={<CameraTrouble state={trouble} onRetry={handleRetry} />}
        onCheck={handleCheck}
      />
    )
  }

  return (
    <PackScanner
      intent={mayAdd ? intent : 'check'}
      onIntentChange={mayAdd ? chosen => navigation.setParams({ intent: chosen }) : undefined}
      placeId={placeId}
      onPlaceChange={chosen => navigation.setParams({ placeId: chosen })}
      allowed={state === 'granted'}
      onCheck={handleCheck}
      onManualCheck={() => navigation.navigate('PackEntry', { placeId })}
      onEnd={packs => (packs.length > 0 ? navigation.replace('ScanSummary', { packs, placeId }) : navigation.goBack())}
      onFailure={() => setHasFailed(true)}
    />
  )
}
