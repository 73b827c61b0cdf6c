import { allRoutes } from '../domains'
import { describeApi } from './openapi'

const document = describeApi(allRoutes)
const operations = Object.values(document.paths).flatMap(path => Object.values(path))

describe('the OpenAPI document', () => {
  it('has every route once, under an id of its own', () => {
    expect(new Set(operations.map(operation => operation.operationId)).size).toBe(allRoutes.length)
  })

  it('refers only to parts that it holds', () => {
    expect(new Set(JSON.stringify(document).match(/(?<="\$ref":")[^"]+/g))).toEqual(
      new Set(['#/components/responses/Failure', '#/components/schemas/Error']),
    )
  })

  it("shows a route's credential, body and reply", () => {
    const jsonWith = (properties: object) => ({ content: { 'application/json': { schema: { properties } } } })
    expect(document.paths['/me']?.put).toMatchObject({
      security: [{ accessToken: [] }],
      requestBody: jsonWith({ expiryWarnDays: { enum: [7, 14, 30] } }),
      responses: { 200: jsonWith({ authId: { type: 'string' } }) },
    })
  })
})
