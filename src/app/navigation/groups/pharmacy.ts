import { createElement } from 'react'
import { CartButton } from '@/entities/cart'
import { PharmaciesScreen } from '@/screens/Pharmacies'
import { PharmacySearchScreen } from '@/screens/PharmacySearch'
import type { ScreenGroup } from '../screen-group'

const options = { headerRight: () => createElement(CartButton) }

export const pharmacyScreens: ScreenGroup = {
  Pharmacies: { component: PharmaciesScreen, title: 'pharmacy.title', options },
  PharmacySearch: { component: PharmacySearchScreen, title: 'pharmacy.searchTitle', options },
}
