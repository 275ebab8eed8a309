import { activationCodeEndpoints as endpoints } from '@coop/contracts'
import { downloadRoutes } from '../../http/download'
import { route, type Route } from '../../http/route'
import { codesDownload, listCodeBatches, reissueAllCodes } from './service'

export const activationCodeRoutes: Route[] = [
  route(endpoints.batches, listCodeBatches),
  route(endpoints.reissue, reissueAllCodes),
  ...downloadRoutes(endpoints.link, (context, { params, query }) =>
    codesDownload(context, params.id, query.format)
  ),
]
