export function serverProblem(): string | null {
  return null
}

/** The web build is served by its own server. Only Expo's dev server runs on another origin. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin
