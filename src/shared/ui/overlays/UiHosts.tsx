import { DialogHost } from './DialogHost'
import { ToastHost } from './ToastHost'

/** Draws toasts and dialogs over everything else. Mounted once, after the navigator. */
export function UiHosts() {
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  )
}
