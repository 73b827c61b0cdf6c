import { makerKeyOf, type Product } from '@sklyanka/core'
import { sortBy, uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { shorten, useFormat, useT } from '@/shared/i18n'
import { Chip, type Option, OptionSheet, Stack, useSheet } from '@/shared/ui'

const ANY = '*'
const LONGEST_LABEL = 24

const sizeOf = ({ packQty }: Product) => String(packQty)

interface PackFilterProps {
  kind: 'maker' | 'size'
  options: Option<string>[]
  value: string
  onChange: (value: string) => void
}

function PackFilter({ kind, options, value, onChange }: PackFilterProps) {
  const t = useT()
  const sheet = useSheet()
  const all = [{ value: ANY, label: t(`pharmacy.filters.${kind}.any`) }, ...uniqBy(options, option => option.value)]
  if (all.length <= 2 && value === ANY) return null
  const title = t(`pharmacy.filters.${kind}.title`)
  const chosen = options.find(option => option.value === value)
  return (
    <Stack gap='none'>
      <Chip
        icon={chosen ? 'check' : 'chevron-down'}
        label={chosen ? shorten(chosen.label, LONGEST_LABEL) : title}
        onPress={sheet.open}
      />
      <OptionSheet title={title} options={all} value={value} onChange={onChange} {...sheet.props} />
    </Stack>
  )
}

/** `filters` narrows a medicine's packs down to `chosen`, by maker and size. */
export function usePackFilters(packs: readonly Product[] | undefined) {
  const format = useFormat()
  const [{ maker, size }, setFilters] = useState({ maker: ANY, size: ANY })
  const chosen = useMemo(
    () => packs?.filter(pack => [ANY, makerKeyOf(pack)].includes(maker) && [ANY, sizeOf(pack)].includes(size)),
    [packs, maker, size],
  )

  const filters = packs && packs.length > 1 && (
    <>
      <PackFilter
        kind='maker'
        options={sortBy(packs, [makerKeyOf]).flatMap(pack =>
          pack.manufacturer ? { value: makerKeyOf(pack), label: pack.manufacturer } : [],
        )}
        value={maker}
        onChange={next => setFilters({ maker: next, size })}
      />
      <PackFilter
        kind='size'
        options={sortBy(packs, ['packQty']).map(pack => ({
          value: sizeOf(pack),
          label: format.amount(pack.packQty, pack.unit),
        }))}
        value={size}
        onChange={next => setFilters({ maker, size: next })}
      />
    </>
  )
  return {
    chosen,
    filters,
    hasMaker: maker !== ANY,
    isNarrowed: maker !== ANY || size !== ANY,
    clear: () => setFilters({ maker: ANY, size: ANY }),
  }
}
