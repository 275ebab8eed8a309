import { Readable } from 'node:stream'
import { TLSSocket } from 'node:tls'
import { mimeTypes, type Endpoint, type signedLinkSchema, type SignedLink } from '@coop/contracts'
import { safeFileName } from '@coop/domain'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Context } from '../platform/context'
import type { Download } from '../platform/download'
import { signLink } from '../platform/signed-links'
import type { Route, RouteInput } from './route'

type LinkEndpoint = Endpoint & {
  method: 'GET'
  path: `${string}/link`
  access: 'member' | 'board' | 'admin'
  reply: typeof signedLinkSchema
}

const filePathOf = (linkPath: string): string => linkPath.replace(/link$/, 'file')

function linkTo(context: Context, request: FastifyRequest, download: Download): SignedLink {
  const { pathname, searchParams } = new URL(request.url, 'http://server')
  return {
    ...signLink(context, filePathOf(pathname), searchParams),
    fileName: safeFileName(download.name, download.extension),
    mimeType: mimeTypes[download.extension],
  }
}

/** For a safe name, which has no quote or backslash. Old clients read the ASCII form. */
function attachment(fileName: string): string {
  const encoded = encodeURIComponent(fileName).replace(
    /['()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`
  )
  return `attachment; filename="${fileName.replace(/[^ -~]/g, '_')}"; filename*=UTF-8''${encoded}`
}

/**
 * Before the first byte, the reply becomes a plain error. After it, the connection is reset, since
 * a proxy that speaks HTTP/1.0 would take an ordinary close for the end of the file.
 */
function failVisibly({ log }: Context, reply: FastifyReply, error: Error): void {
  if (!reply.raw.headersSent) return void reply.removeHeader('content-disposition')
  log.error({ err: error }, `A download failed part-way: ${reply.request.routeOptions.url}`)
  const { socket } = reply.request.raw
  if (!(socket instanceof TLSSocket) && !socket.destroyed) socket.resetAndDestroy()
}

async function sendDownload(
  context: Context,
  reply: FastifyReply,
  download: Download
): Promise<FastifyReply> {
  const content = await download.content()
  if (content instanceof Readable)
    content.once('error', (error) => failVisibly(context, reply, error))
  const fileName = safeFileName(download.name, download.extension)
  if (download.sizeBytes !== undefined) reply.header('content-length', download.sizeBytes)
  return reply
    .type(mimeTypes[download.extension])
    .header('content-disposition', attachment(fileName))
    .header('x-content-type-options', 'nosniff')
    .send(content)
}

/**
 * Two routes: `…/link`, which gives a signed link, and `…/file`, where that link leads. `describe`
 * runs for both, so whatever it checks is checked again at the download.
 */
export function downloadRoutes<E extends LinkEndpoint>(
  endpoint: E,
  describe: (context: Context, input: RouteInput<E>) => Promise<Download>
): Route[] {
  const { method, path, access, query } = endpoint
  const summary = `The file that ${path} gives a link to`
  return [
    {
      endpoint,
      handle: async (context: Context, input) =>
        linkTo(context, input.request, await describe(context, input as RouteInput<E>)),
    },
    {
      endpoint: {
        method,
        path: filePathOf(path),
        summary,
        access,
        query,
        signed: true,
        status: 200,
      },
      handle: async (context: Context, input) =>
        sendDownload(context, input.reply, await describe(context, input as RouteInput<E>)),
    },
  ]
}
