import { medicineOfProduct, type Product, rememberedTagsOf } from '@sklyanka/core'
import { useMemo } from 'react'
import { useRecords } from '@/shared/records'

/** A catalogue product, with the face that the person gave that medicine in the cabinet. */
export function useFacedMedicine(product: Product) {
  const cabinet = useRecords('cabinet')
  return useMemo(() => {
    const medicine = medicineOfProduct(product)
    return { ...medicine, face: rememberedTagsOf(medicine, cabinet).face }
  }, [product, cabinet])
}
