import { useT } from '@/shared/i18n'
import type { PhotoSource } from '@/shared/images'
import type { Action } from '@/shared/ui'

export function usePhotoSources(onChoose: (source: PhotoSource) => void): [camera: Action, gallery: Action] {
  const t = useT()
  return [
    { icon: 'camera-outline', label: t('photos.take'), onPress: () => onChoose('camera') },
    { icon: 'image-outline', label: t('photos.choose'), onPress: () => onChoose('gallery') },
  ]
}
