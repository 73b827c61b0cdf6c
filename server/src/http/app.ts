import { constants } from 'node:zlib'
import compression from 'compression'
import express, { type ErrorRequestHandler, type RequestHandler, type Response } from 'express'
import helmet from 'helmet'
import type { Context } from '../context'
import { metricsOf } from '../metrics/metrics'
import { createAdmission, type Admission } from './admission'
import { ApiError, invalidRequest, notFound } from './api-error'
import { isUsersWrite, limitLargeBodies, limitWrites, mayBeLarge } from './caller-queues'
import { toApiError } from './failures'
import { bodyReaderOf, checked } from './read-request'
import { RawJson, type Route } from './route'

// The few pages have no script, so the headers that only restrain scripts and old browsers are left out.
const securityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
})

const jsonOf = (reply: unknown) => (reply instanceof RawJson ? reply.text : JSON.stringify(reply))

function sendJson(response: Response, status: number, reply: unknown) {
  const json = jsonOf(reply)
  response.statusCode = status
  response.setHeader('Content-Length', Buffer.byteLength(json))
  response.setHeader('Content-Type', 'application/json; charset=utf-8')
  if (!response.hasHeader('Cache-Control')) response.setHeader('Cache-Control', 'no-store')
  response.end(json)
}

function sendFailure(response: Response, error: unknown, route: string, { log }: Context) {
  const failure = toApiError(error)
  if (failure.status >= 500 && !(error instanceof ApiError)) log.error({ err: error, route }, 'request failed')
  if (response.headersSent) return void response.destroy()
  if (failure.status === 401) response.setHeader('WWW-Authenticate', 'Bearer')
  if (failure.details.retryAfter) response.setHeader('Retry-After', String(failure.details.retryAfter))
  sendJson(response, failure.status, failure)
}

function handlerOf(route: Route, admit: Admission, context: Context): RequestHandler {
  const pattern = `${route.method.toUpperCase()} ${route.path}`
  const readBody = bodyReaderOf(route)
  const log = context.log.child({ route: pattern })
  const { requests } = metricsOf(context)

  return async (request, response) => {
    const startedAt = performance.now()
    try {
      const { caller, callerKey } = await admit(route, request)
      if (request.url.includes('%00')) throw invalidRequest('The address holds a NUL byte.')
      const params = route.params && checked(route.params, request.params)
      const query = route.query && checked(route.query, request.query)
      const readAndHandle = async () => {
        const body = readBody && (await readBody(request, response))
        const handle = () => route.handle({ context, caller, params, query, body, request, response })
        return isUsersWrite(route) ? limitWrites(context, callerKey, handle) : handle()
      }
      const reply = await (mayBeLarge(route, request)
        ? limitLargeBodies(context, callerKey, readAndHandle)
        : readAndHandle())
      if (route.cacheable) response.set('Cache-Control', 'no-cache').type('json').send(jsonOf(reply))
      else if (route.reply) sendJson(response, route.status ?? response.statusCode, reply)
      else if (!response.headersSent) response.status(204).end()
    } catch (error) {
      sendFailure(response, error, pattern, context)
    }
    const [status, ms] = [response.statusCode, performance.now() - startedAt]
    log.info({ status, ms: Math.round(ms) })
    requests.observe({ route: pattern, status }, ms / 1000)
  }
}

export function createApp(routes: Route[], context: Context) {
  const app = express()
  app.set('trust proxy', context.settings.TRUST_PROXY)
  app.disable('x-powered-by')
  app.use(securityHeaders, compression({ threshold: '4kb', level: constants.Z_BEST_SPEED }))

  const admit = createAdmission(context)
  for (const route of routes) app[route.method](route.path, handlerOf(route, admit, context))

  const answerUnrouted: ErrorRequestHandler = (error, _request, response, _next) => {
    sendFailure(response, error, 'unknown', context)
    context.log.info({ route: 'unknown', status: response.statusCode })
  }
  app.use((_request, _response, next) => next(notFound('There is no such route.')))
  app.use(answerUnrouted)
  return app
}
