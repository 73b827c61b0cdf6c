import { PhotoViewerScreen } from '@/screens/PhotoViewer'
import { PrescriptionScreen } from '@/screens/Prescription'
import { PrescriptionEditScreen } from '@/screens/PrescriptionEdit'
import { PrescriptionsScreen } from '@/screens/Prescriptions'
import { TransferScreen } from '@/screens/Transfer'
import type { ScreenGroup } from '../screen-group'

export const photoScreens: ScreenGroup = {
  Prescriptions: { component: PrescriptionsScreen, title: 'prescriptions.title', needsAccount: true },
  Prescription: { component: PrescriptionScreen, title: 'prescriptions.single', needsAccount: true },
  PrescriptionEdit: { component: PrescriptionEditScreen, title: 'prescriptions.newTitle', needsAccount: true },
  PhotoViewer: {
    component: PhotoViewerScreen,
    title: 'photos.title',
    // A swipe here turns the page.
    options: { headerShown: false, animation: 'fade', gestureEnabled: false },
  },
  Transfer: { component: TransferScreen, title: 'more.Transfer.title', needsAccount: true },
}
