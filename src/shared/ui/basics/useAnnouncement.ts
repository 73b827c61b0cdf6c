import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has VoiceOver or TalkBack speak a message that appears away from the reader's focus. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
