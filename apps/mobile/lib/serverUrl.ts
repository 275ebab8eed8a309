const configured = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '')

/** Why this build must not talk to its server, if there is a reason. */
export function serverProblem(url = configured, isRelease = !__DEV__): string | null {
  if (url === '') return 'This app was built without EXPO_PUBLIC_SERVER_URL, its server address.'
  if (isRelease && !/^https:\/\//i.test(url)) {
    return 'This app was built for a server address that is not encrypted. It needs an https address.'
  }
  return null
}

/** Empty where the address is refused, so that nothing is ever sent to it. */
export const serverUrl: string = serverProblem() ? '' : configured
