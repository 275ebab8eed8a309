export interface LocalNotice {
  /** The screen that a tap opens. A second notice for one screen replaces the first. */
  href: string
  title: string
  body: string
}
