import type { AxiosInstance, AxiosResponse } from 'axios'

type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void

const listeners = new Set<Listener>()

export const network = {
  online: true,
  /** Sees each of the app's answers before the app does, to hold it up or change it. */
  onReply: undefined as ((reply: AxiosResponse) => Promise<unknown> | unknown) | undefined,
  /** "GET /home", for each request that the app has sent. */
  requests: [] as string[],
  reachabilityUrl: undefined as string | undefined,
}

const report = (listener: Listener) =>
  listener({ isConnected: network.online, isInternetReachable: network.online })

export function setConnected(online: boolean) {
  network.online = online
  listeners.forEach(report)
}

export function resetNetwork() {
  Object.assign(network, { online: true, onReply: undefined, requests: [] })
}

/** Puts a client behind the phone's network. Those that tests seed with stay outside it. */
export function throughNetwork(client: AxiosInstance) {
  client.interceptors.request.use((request) => {
    if (!network.online) throw new Error('Network Error')
    network.requests.push(`${request.method?.toUpperCase()} ${request.url}`)
    return request
  })
  client.interceptors.response.use(async (reply) => {
    await network.onReply?.(reply)
    return reply
  })
}

/** In place of netinfo. */
export default {
  configure: ({ reachabilityUrl }: { reachabilityUrl: string }) => {
    network.reachabilityUrl = reachabilityUrl
  },
  refresh: async () => listeners.forEach(report),
  addEventListener(listener: Listener) {
    listeners.add(listener)
    // Like the real one, it answers only after the app has started.
    setTimeout(() => listeners.has(listener) && report(listener))
    return () => void listeners.delete(listener)
  },
}
