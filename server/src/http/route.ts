import type { Request, Response } from 'express'
import type { z } from 'zod'
import type { Context } from '../context'
import type { Access } from './access'

/** A reply that is JSON text already, such as one kept in a cache. */
export class RawJson {
  constructor(readonly text: string | Buffer) {}
}

type Schema = z.ZodType | undefined
type Parsed<S extends Schema> = S extends z.ZodType ? z.output<S> : undefined
type ReplyOf<S extends Schema> = S extends z.ZodType ? z.output<S> | RawJson : void
type MediaTypes = Record<string, z.ZodType> | undefined

interface RouteSpec<
  Caller,
  Params extends Schema,
  Query extends Schema,
  Body extends Schema,
  Reply extends Schema,
  Uploads extends MediaTypes,
> {
  method: 'get' | 'post' | 'put' | 'delete'
  /** An Express pattern, such as `/orders/:id`. */
  path: string
  summary: string
  access: Access<Caller>
  params?: Params
  query?: Query
  /** The JSON body. It is read only once the caller is known. */
  body?: Body
  /** What the document shows instead of `body`, where the handler checks the body's parts itself. */
  documentedBody?: z.ZodType
  /** The largest JSON body in bytes. */
  bodyLimit?: number
  /** Bodies other than JSON, by media type. The handler reads them from `request` and limits their size. */
  uploads?: Uploads
  /** Types and documents the reply. Without it the answer is 204, unless the handler has sent one of `downloads`. */
  reply?: Reply
  /** A public reply that a client may keep: it has an ETag, and is answered with 304 while it is the same. */
  cacheable?: boolean
  downloads?: string[]
  status?: number
  /** The route's own refusals, by status, for the document. */
  refusals?: Record<number, string>
  rateLimited?: boolean
}

interface Call<Caller, Params, Query, Body> {
  context: Context
  caller: Caller
  params: Params
  query: Query
  body: Body
  request: Request
  response: Response
}

export interface Route extends RouteSpec<unknown, Schema, Schema, Schema, Schema, MediaTypes> {
  handle(call: Call<unknown, unknown, unknown, unknown>): unknown
}

/** The one declaration from which a route's validation, types and OpenAPI entry come. */
export function defineRoute<
  Caller,
  Params extends Schema = undefined,
  Query extends Schema = undefined,
  Body extends Schema = undefined,
  Reply extends Schema = undefined,
  Uploads extends MediaTypes = undefined,
>(
  route: RouteSpec<Caller, Params, Query, Body, Reply, Uploads> & {
    handle(
      call: Call<Caller, Parsed<Params>, Parsed<Query>, Parsed<Body> | (Uploads extends undefined ? never : undefined)>,
    ): NoInfer<ReplyOf<Reply> | Promise<ReplyOf<Reply>>>
  },
): Route {
  return route
}
