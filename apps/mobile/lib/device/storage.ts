import AsyncStorage from '@react-native-async-storage/async-storage'
import type { TextStore } from './textStore'

/** Plain text that outlasts any member's session. Nothing personal goes here. */
export const deviceStorage: TextStore = AsyncStorage

/** What belongs to a member. It is not encrypted by itself; in a browser it ends with the tab. */
export const memberStorage: TextStore = AsyncStorage
