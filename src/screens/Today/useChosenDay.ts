import { useFocusEffect } from '@react-navigation/native'
import { addDays, type Day, laterDay } from '@sklyanka/core'
import { useCallback, useState } from 'react'
import { onForeground } from '@/shared/clock'

/** The day on show. It goes back to today at midnight, and whenever the person returns to the screen or the app. */
export function useChosenDay(today: Day) {
  const [chosen, setChosen] = useState(today)
  useFocusEffect(
    useCallback(() => {
      setChosen(today)
      return onForeground(() => setChosen(today))
    }, [today]),
  )
  return [laterDay(chosen, addDays(today, -1)), setChosen] as const
}
