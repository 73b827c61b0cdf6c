import type { MedicineSummary, Product } from '@sklyanka/core'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { PackSheet } from './PackSheet'

/** `choose` leads from a medicine to one of its packs, asking in `sheet` where it has several. */
export function usePackPicker(onPick: (product: Product) => void, anyPack = false) {
  const [asked, setAsked] = useState<Product>()

  function choose({ product, packCount }: MedicineSummary) {
    Keyboard.dismiss()
    if (packCount === 1) onPick(product)
    else setAsked(product)
  }

  function handlePick(product: Product) {
    setAsked(undefined)
    onPick(product)
  }

  const sheet = asked && (
    <PackSheet product={asked} anyPack={anyPack} onPick={handlePick} onClose={() => setAsked(undefined)} />
  )
  return { choose, sheet }
}
