import { ReadingForm } from '@/features/keep-diary'
import type { ScreenProps } from '@/shared/navigation'

export function ReadingEditScreen({ route }: ScreenProps<'ReadingEdit'>) {
  return <ReadingForm {...route.params} />
}
