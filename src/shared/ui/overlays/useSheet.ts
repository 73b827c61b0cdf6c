import { useCallback, useState } from 'react'

/** Whether a sheet is showing. Spread `props` on the sheet. */
export function useSheet() {
  const [visible, setVisible] = useState(false)
  const open = useCallback(() => setVisible(true), [])
  const close = useCallback(() => setVisible(false), [])
  return { open, close, props: { visible, onClose: close } }
}
