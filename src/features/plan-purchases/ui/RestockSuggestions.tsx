import type { PurchaseSuggestion } from '@sklyanka/core'
import { useState } from 'react'
import { MedicineLabel } from '@/entities/cabinet-item'
import { briefName, dayInWords, joinFacts } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Button, Card, IconButton, Row, SectionTitle, Stack, Text } from '@/shared/ui'
import { addToList, wantedRestock } from '../model/changes'

const SHOWN_AT_A_TIME = 5

interface RestockSuggestionsProps {
  suggestions: PurchaseSuggestion[]
}

export function RestockSuggestions({ suggestions }: RestockSuggestionsProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const today = useToday()
  const [limit, setLimit] = useState(SHOWN_AT_A_TIME)
  const addAll = {
    label: t('shopping.suggestions.addAll'),
    onPress: () => void addToList(household, ...suggestions.map(wantedRestock)),
  }

  function reasonOf({ item, available, runsOutOn }: PurchaseSuggestion) {
    if (available === 0) return t('shopping.suggestions.out')
    if (runsOutOn) return t('safety.runsOut', { day: dayInWords(runsOutOn, today) })
    return t('shopping.suggestions.left', { amount: format.amount(available, item.unit) })
  }

  return (
    <Stack gap='sm' role='group' aria-label={t('shopping.suggestions.title')}>
      <SectionTitle title={t('shopping.suggestions.title')} action={suggestions.length > 1 ? addAll : undefined} />
      {suggestions.slice(0, limit).map(suggestion => (
        <Card key={suggestion.item.id}>
          <Row>
            <Stack grow>
              <MedicineLabel brief medicine={suggestion.item}>
                <Text variant='label' tone='amber'>
                  {joinFacts(
                    reasonOf(suggestion),
                    suggestion.packs > 1 && t('shopping.suggestions.buy', { count: suggestion.packs }),
                  )}
                </Text>
              </MedicineLabel>
            </Stack>
            <IconButton
              icon='plus'
              variant='tinted'
              label={t('shopping.addNamed', { name: briefName(suggestion.item) })}
              onPress={() => addToList(household, wantedRestock(suggestion))}
            />
          </Row>
        </Card>
      ))}
      {suggestions.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(limit + SHOWN_AT_A_TIME)} />
      )}
    </Stack>
  )
}
