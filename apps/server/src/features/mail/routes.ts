import { societyEndpoints } from '@coop/contracts'
import { route, type Route } from '../../http/route'
import { mailStatus } from './service'

export const mailRoutes: Route[] = [route(societyEndpoints.mailStatus, mailStatus)]
