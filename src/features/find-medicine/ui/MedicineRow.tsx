import { faceOf, type MedicineSummary } from '@sklyanka/core'
import { useFacedMedicine } from '@/entities/cabinet-item'
import { describeRange, ingredientLineOf } from '../model/describe-range'
import { FacedRow } from './FacedRow'

interface MedicineRowProps {
  medicine: MedicineSummary
  ruled?: boolean
  onPress: () => void
}

export function MedicineRow({ medicine, ...row }: MedicineRowProps) {
  return (
    <FacedRow
      face={faceOf(useFacedMedicine(medicine.product))}
      name={medicine.product.tradeName}
      ingredients={ingredientLineOf(medicine)}
      details={describeRange(medicine)}
      {...row}
    />
  )
}
