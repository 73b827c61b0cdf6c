import { useState } from 'react'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { saveScratchFile, shareScratchFile } from '@/shared/sharing'
import { AlertCard, Button, showToast, Text } from '@/shared/ui'
import { EXPORT_TYPE, exportData } from '../model/export'
import { useTask } from '../model/useTask'
import { Contents } from './Contents'
import { TaskCard } from './TaskCard'

export function ExportCard() {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const task = useTask()
  const [file, setFile] = useState<Awaited<ReturnType<typeof exportData>>>()

  if (!file) {
    const handleExport = () => task.run(onProgress => exportData(household, onProgress).then(setFile))
    return (
      <TaskCard direction='export' task={task}>
        <Button label={t('transfer.export.start')} loading={task.isRunning} onPress={handleExport} />
      </TaskCard>
    )
  }

  const { name, path, size, isFresh, missingPhotoCount } = file
  const megabytes = format.number(Math.ceil(size / 1e5) / 10)
  const handleSave = () =>
    task.run(async () => (await saveScratchFile(path, EXPORT_TYPE)) && showToast(t('transfer.export.saved')))
  const handleShare = () => task.run(() => shareScratchFile(path, EXPORT_TYPE))

  const content = (
    <>
      <AlertCard
        announce
        tone='green'
        title={t('transfer.export.ready')}
        message={t('transfer.export.file', { name, megabytes })}
      />
      <Contents {...file} />
      {missingPhotoCount > 0 && (
        <AlertCard tone='amber' message={t('transfer.export.missingPhotos', { count: missingPhotoCount })} />
      )}
      {!isFresh && <AlertCard tone='grey' message={t('transfer.export.offline')} />}
      <Text variant='small' tone='secondary'>
        {t('transfer.export.privacy')}
      </Text>
    </>
  )

  return (
    <TaskCard direction='export' task={task} content={content}>
      <Button
        icon='content-save-outline'
        label={t('transfer.export.save')}
        disabled={task.isRunning}
        onPress={handleSave}
      />
      <Button
        variant='outlined'
        icon='share-variant-outline'
        label={t('common.share')}
        disabled={task.isRunning}
        onPress={handleShare}
      />
    </TaskCard>
  )
}
