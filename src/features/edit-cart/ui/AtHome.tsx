import { homeSupplyOf, type Product } from '@sklyanka/core'
import { useMemo } from 'react'
import { briefName, doseTitle } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { useFormat, useT } from '@/shared/i18n'
import { FactLine } from '@/shared/ui'

interface AtHomeProps {
  product: Product
}

export function AtHome({ product }: AtHomeProps) {
  const t = useT()
  const format = useFormat()
  const cabinetState = useCabinetState()
  const { usable, trouble } = useMemo(() => homeSupplyOf(product, cabinetState), [product, cabinetState])
  return (
    <>
      {usable.map(({ item, amount, isSame }) => (
        <FactLine
          key={item.id}
          icon='home-outline'
          text={t(isSame ? 'orders.atHome.same' : 'orders.atHome.other', {
            name: doseTitle({ name: briefName(item), strength: item.strength }),
            amount: format.amount(amount, item.unit),
          })}
        />
      ))}
      {trouble && <FactLine icon='home-alert-outline' tone='amber' text={t(`orders.atHome.${trouble}`)} />}
    </>
  )
}
