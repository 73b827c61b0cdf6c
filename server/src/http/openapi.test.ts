import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { allRoutes } from '../domains'
import { describeApi } from './openapi'

type Described = { schema?: z.core.JSONSchema.JSONSchema }
type Message = { content?: Record<string, Described> }

interface Operation {
  summary: string
  security: object[]
  parameters: (Described & { name: string; in: string })[]
  requestBody?: Message
  responses: Record<string, Message>
}

const document = describeApi(allRoutes)
const operations = Object.values(document.paths).flatMap(path => Object.values(path))

describe('the OpenAPI document', () => {
  const published = JSON.parse(readFileSync(new URL('../../../docs/openapi.json', import.meta.url), 'utf8'))

  it('is current in docs (if not, run `npm run openapi -w server`)', () => {
    expect(published).toEqual(JSON.parse(JSON.stringify(document)))
  })

  it.each(allRoutes)('describes $method $path whole', ({ method, path }) => {
    const { summary, security, parameters, requestBody, responses }: Operation =
      published.paths[path.replace(/:(\w+)/g, '{$1}')][method]
    expect(summary).not.toBe('')
    expect(Object.keys(published.components.securitySchemes)).toEqual(
      expect.arrayContaining(security.flatMap(Object.keys)),
    )
    expect(parameters.filter(one => one.in === 'path').map(({ name }) => `:${name}`)).toEqual(path.match(/:\w+/g) ?? [])
    expect(Object.keys(responses).join()).toMatch(/^20\d(,[45]\d\d)*,default$/)

    const contents = [requestBody, ...Object.values(responses)].flatMap(part => Object.values(part?.content ?? {}))
    for (const { schema } of [...parameters, ...contents]) {
      if (!schema || schema.$ref) continue
      // A schema that zod could not write out would be empty, and accept anything.
      expect(z.fromJSONSchema(schema).safeParse(Symbol()).success).toBe(false)
    }
  })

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
