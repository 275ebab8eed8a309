import { homeEndpoints as endpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { getHome } from './service'

export const homeRoutes: Route[] = [route(endpoints.get, getHome)]
