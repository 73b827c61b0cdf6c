import { errorReplySchema } from '@sklyanka/core'
import { camelCase, groupBy, mapValues, once } from 'es-toolkit'
import { z } from 'zod'
import { serverVersion } from '../package-files'
import { guest } from './access'
import { defineRoute, RawJson, type Route } from './route'

const pathParameter = /:(\w+)/g

function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' })
  return described
}

function parametersOf({ path, params = z.object(), query = z.object() }: Route) {
  const inPath = jsonSchemaOf(params, 'input')
  const inQuery = jsonSchemaOf(query, 'input')
  return [
    ...[...path.matchAll(pathParameter)].map(([, name = '']) => ({
      name,
      in: 'path',
      required: true,
      schema: inPath.properties?.[name] ?? { type: 'string' },
    })),
    ...Object.entries(inQuery.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: inQuery.required?.includes(name) ?? false,
      schema,
    })),
  ]
}

function requestBodyOf({ body, documentedBody = body, uploads }: Route) {
  if (!documentedBody && !uploads) return undefined
  const schemas = { ...(documentedBody && { 'application/json': documentedBody }), ...uploads }
  const content = Object.entries(schemas).map(([type, schema]) => [type, { schema: jsonSchemaOf(schema, 'input') }])
  return { required: true, content: Object.fromEntries(content) }
}

const failure = (description: string) => ({
  description,
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
})

function responsesOf({ reply, downloads, status, refusals = {} }: Route) {
  const content = reply
    ? { 'application/json': { schema: jsonSchemaOf(reply, 'output') } }
    : downloads && Object.fromEntries(downloads.map(type => [type, {}]))
  return {
    [status ?? (content ? 200 : 204)]: { description: 'Success', content },
    ...mapValues(refusals, failure),
    default: { $ref: '#/components/responses/Failure' },
  }
}

function operationOf(route: Route) {
  const { scheme, optional } = route.access
  return {
    operationId: camelCase(`${route.method} ${route.path.replace(pathParameter, 'by $1')}`),
    summary: route.summary,
    tags: [route.path.split(/[/.]/)[1]],
    security: scheme ? [{ [scheme]: [] }, ...(optional ? [{}] : [])] : [],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: responsesOf(route),
  }
}

export const describeApi = (routes: Route[]) => ({
  openapi: '3.1.0',
  info: { title: 'Sklyanka', version: serverVersion },
  paths: mapValues(
    groupBy(routes, route => route.path.replace(pathParameter, '{$1}')),
    routesOfPath => Object.fromEntries(routesOfPath.map(route => [route.method, operationOf(route)])),
  ),
  components: {
    securitySchemes: {
      accessToken: { type: 'http', scheme: 'bearer', description: 'From /auth/verify or /auth/refresh' },
      partnerKey: { type: 'http', scheme: 'bearer', description: 'From `sklyanka partner add`' },
    },
    schemas: { Error: jsonSchemaOf(errorReplySchema, 'output') },
    responses: {
      Failure: failure(
        '400 `invalid_request`, 401 `unauthorized` or `account_deleted`, 413 `too_large`, ' +
          '415 `unsupported_media_type`, 429 `too_many_requests` or 503 `unavailable`',
      ),
    },
  },
})

export const createOpenApiRoute = (getRoutes: () => Route[]) =>
  defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    access: guest,
    reply: z.looseObject({ openapi: z.string() }),
    handle: once(() => new RawJson(JSON.stringify(describeApi(getRoutes())))),
  })
