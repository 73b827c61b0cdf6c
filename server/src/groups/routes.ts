import {
  classifyProduct,
  groupsQuerySchema,
  type ProductGroup,
  productGroupListSchema,
  registrationKeysOf,
} from '@sklyanka/core'
import { inArray, or } from 'drizzle-orm'
import { compact, uniq } from 'es-toolkit'
import { defineRoute, guest } from '../http'
import { inSlices } from '../imports'
import { currentCatalogue } from '../products'
import { registrations } from './tables'

export const groupRoutes = [
  defineRoute({
    method: 'get',
    path: '/groups',
    summary: "Products' ATC codes and dispensing status. An unknown product is left out",
    access: guest,
    query: groupsQuerySchema,
    reply: productGroupListSchema,
    async handle({ context, query }) {
      const catalogue = await currentCatalogue(context)
      const products = compact(uniq(query.productIds.split(',')).map(id => catalogue.withId(id)))
      const keys = products.map(registrationKeysOf)
      const having = (key: 'nameKey' | 'composition') => inArray(registrations[key], compact(keys.map(it => it[key])))
      const rows = await context.db
        .select()
        .from(registrations)
        .where(or(having('nameKey'), having('composition')))
      const items: ProductGroup[] = []
      await inSlices(products, product => items.push(classifyProduct(product, rows)))
      return { items }
    },
  }),
]
