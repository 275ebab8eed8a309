import type { LucideIcon } from 'lucide-react-native'

/** Import each by its own path, `lucide-react-native/icons/house`: the index adds 2 MB. */
export type Icon = LucideIcon
