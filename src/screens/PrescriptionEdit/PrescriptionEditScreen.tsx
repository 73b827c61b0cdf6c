import { useLayoutEffect } from 'react'
import { PrescriptionForm } from '@/features/edit-prescription'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'

export function PrescriptionEditScreen({ navigation, route: { params } }: ScreenProps<'PrescriptionEdit'>) {
  const t = useT()
  const title = t(params?.prescriptionId ? 'prescriptions.editTitle' : 'prescriptions.newTitle')
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])
  return <PrescriptionForm key={params?.prescriptionId} {...params} />
}
