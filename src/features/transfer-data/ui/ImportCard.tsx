import type { DeletedSince } from '@sklyanka/core'
import { useState } from 'react'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { AlertCard, Button, Checkbox, showToast } from '@/shared/ui'
import { countLive } from '../model/export'
import { chooseArchive, type ChosenArchive, importArchive, type ImportResult, restoreOffer } from '../model/import'
import { differFromCurrent } from '../model/settings'
import { useTask } from '../model/useTask'
import { Contents } from './Contents'
import { ImportReport } from './ImportReport'
import { RestoreOffers } from './RestoreOffers'
import { TaskCard } from './TaskCard'

export function ImportCard() {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const task = useTask()
  const [archive, setArchive] = useState<ChosenArchive>()
  const [wantsSettings, setWantsSettings] = useState(true)
  const [result, setResult] = useState<ImportResult>()

  if (!archive) {
    const handleChoose = () =>
      task.run(async onProgress => {
        await result?.archive.discard()
        setResult(undefined)
        setArchive(await chooseArchive(onProgress))
      })
    const handleRestore = (offer: DeletedSince) =>
      task.run(async onProgress => {
        if (!result) return
        const offers = await restoreOffer(household, result, offer, onProgress)
        setResult(offers.length > 0 ? { ...result, offers } : undefined)
        showToast(t('deleted.restored'))
      })
    const report = result && (
      <>
        <ImportReport {...result} />
        <RestoreOffers offers={result.offers} disabled={task.isRunning} onRestore={handleRestore} />
      </>
    )
    return (
      <TaskCard direction='import' task={task} content={report}>
        <Button
          variant='outlined'
          label={t('transfer.import.choose')}
          loading={task.isRunning}
          onPress={handleChoose}
        />
      </TaskCard>
    )
  }

  const hasOtherSettings = differFromCurrent(archive.settings)
  const handleImport = () =>
    task.run(async onProgress => {
      setResult(await importArchive(household, archive, hasOtherSettings && wantsSettings, onProgress))
      setArchive(undefined)
    })
  const handleCancel = () => task.run(() => archive.discard().finally(() => setArchive(undefined)))

  const when = format.dateTime(archive.exportedAt, 'd MMMM yyyy')
  const content = (
    <>
      <AlertCard
        announce
        tone='blue'
        icon='file-check-outline'
        title={t('transfer.import.checked')}
        message={t('transfer.import.madeAt', { when })}
      />
      <Contents counts={countLive(archive.records)} photoCount={archive.photos.length} />
      {hasOtherSettings && (
        <Checkbox
          label={t('transfer.import.settings')}
          hint={t('transfer.import.settingsHint')}
          value={wantsSettings}
          onChange={setWantsSettings}
        />
      )}
    </>
  )

  return (
    <TaskCard direction='import' task={task} content={content}>
      <Button label={t('transfer.import.start')} loading={task.isRunning} onPress={handleImport} />
      <Button variant='text' label={t('common.cancel')} disabled={task.isRunning} onPress={handleCancel} />
    </TaskCard>
  )
}
