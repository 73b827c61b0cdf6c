import { mergeTwins, type PackWithTwins, type Product } from '@sklyanka/core'
import { compact, uniq } from 'es-toolkit'
import { useState } from 'react'
import { useT } from '@/shared/i18n'
import { Button, Chip, MenuRow, Row, Stack } from '@/shared/ui'
import { sizeOf } from '../model/describe-range'

const MOST_UNFILTERED = 8
const PACKS_AT_A_TIME = 40

interface PackListProps {
  /** Of one strength and form. */
  packs: Product[]
  onPick: (product: PackWithTwins) => void
}

/** A generic can have a hundred makers, and is then listed one size at a time. */
export function PackList({ packs, onPick }: PackListProps) {
  const t = useT()
  const sizes = packs.length > MOST_UNFILTERED ? uniq(packs.map(sizeOf)) : []
  const [size, setSize] = useState(sizes[0])
  const [limit, setLimit] = useState(PACKS_AT_A_TIME)
  const listed = mergeTwins(size ? packs.filter(pack => sizeOf(pack) === size) : packs)

  function renderPack(pack: Product) {
    const [title = '', ...facts] = compact([
      !(size && pack.manufacturer) && sizeOf(pack),
      pack.manufacturer,
      pack.country,
    ])
    return <MenuRow key={pack.id} title={title} hint={facts.join(' · ')} onPress={() => onPick(pack)} />
  }

  return (
    <Stack gap='none'>
      {size ? (
        <Row wrap role='radiogroup' aria-label={t('reference.entry.pack')}>
          {sizes.map(one => (
            <Chip key={one} role='radio' label={one} selected={one === size} onPress={() => setSize(one)} />
          ))}
        </Row>
      ) : null}
      {listed.slice(0, limit).map(renderPack)}
      {listed.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(limit + PACKS_AT_A_TIME)} />
      )}
    </Stack>
  )
}
