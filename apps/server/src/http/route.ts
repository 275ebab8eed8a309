import type { Endpoint, ParamsOf, ReplyOf } from '@coop/contracts'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { z } from 'zod'
import type { Context, Platform } from '../platform/context'

export interface RouteInput<E extends Endpoint> {
  params: ParamsOf<E>
  query: E extends { query: z.ZodType } ? z.output<E['query']> : undefined
  body: E extends { body: z.ZodType } ? z.output<E['body']> : undefined
  idempotencyKey: string | undefined
  request: FastifyRequest
  reply: FastifyReply
}

/** A handler that sends a file rather than JSON returns `reply.send(…)`. */
type Handler<E extends Endpoint> = (
  context: E['access'] extends 'public' ? Platform : Context,
  input: RouteInput<E>
) => Promise<ReplyOf<E> | FastifyReply>

export interface Route {
  endpoint: Endpoint
  handle(context: Platform | Context, input: RouteInput<Endpoint>): Promise<unknown>
}

/** The endpoint decides who may call, and what is valid; the handler sees only what passed. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle: handle as Route['handle'] }
}
