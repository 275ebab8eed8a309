import type { TextStore } from './textStore'

function over(area: 'localStorage' | 'sessionStorage'): TextStore {
  return {
    getItem: async (key) => window[area].getItem(key),
    setItem: async (key, value) => window[area].setItem(key, value),
    removeItem: async (key) => window[area].removeItem(key),
  }
}

export const deviceStorage = over('localStorage')
export const memberStorage = over('sessionStorage')
