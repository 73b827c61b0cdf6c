import { holdsEveryWord, readableIngredients, splitIngredients, wordingKeyOf } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { shorten, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { Chip, Row } from '@/shared/ui'
import { useMedicineSearch } from '../api/catalogue'

const SUGGESTIONS_SHOWN = 4
const LONGEST_LABEL = 60

interface IngredientSuggestionsProps {
  /** The medicine's name, which is searched for until an ingredient is being typed. */
  name: string
  typed: string
  onPick: (ingredients: string) => void
}

/** Ingredients from the cabinet, and with a connection from the catalogue too. */
export function IngredientSuggestions({ name, typed, onPick }: IngredientSuggestionsProps) {
  const t = useT()
  const query = typed.trim() || name.trim()
  const atHome = useRecords('cabinet').filter(
    item => query && holdsEveryWord([item.inn, item.productName, item.customName], query),
  )
  const found = useMedicineSearch(query).data
  // The nearest name to an unknown one is likely another medicine.
  const inCatalogue =
    found && (typed.trim() || !found.isApproximate) ? found.medicines.map(({ product }) => product) : []
  const wordings = [...atHome, ...inCatalogue].flatMap(({ inn = '' }) =>
    splitIngredients(inn).length > 0 ? readableIngredients(inn) : [],
  )
  if (wordings.length === 0 || wordings.some(wording => wordingKeyOf(wording) === wordingKeyOf(typed))) return null

  return (
    <Row wrap role='group' aria-label={t('limits.ingredient.suggestions')}>
      {uniqBy(wordings, wording => wordingKeyOf(wording))
        .slice(0, SUGGESTIONS_SHOWN)
        .map(wording => (
          <Chip
            key={wording}
            icon='plus'
            label={shorten(wording.replace(/\s*\+\s*/g, ' + '), LONGEST_LABEL)}
            onPress={() => onPick(wording)}
          />
        ))}
    </Row>
  )
}
