/** Wording that must be the same wherever it appears. */
export const messages = {
  wrongLogin: 'Incorrect society code, username or password',
  noAccounts: 'No scheme accounts yet.',
  needsInternet: 'Needs internet',
  loadFailed: "Couldn't load — try again",
  updateApp: 'Update the app',
  noSpace: 'Not enough space on device.',
  lastUpdated: (time: string): string => `Last updated ${time}`,
} as const
