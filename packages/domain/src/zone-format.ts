type ZoneFormat = (timeZone: string, instant: number) => string

function formatIn(
  timeZone: string,
  locale: string,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone })
  } catch {
    // The server has checked the name, but a phone may know the zone only by an older one (Kiev for
    // Kyiv). Its own zone is then the best guess, since members live near their society.
    return new Intl.DateTimeFormat(locale, options)
  }
}

/** Writes instants as they are in a time zone. Building a formatter costs far more than using one. */
export function zoneFormat(locale: string, options: Intl.DateTimeFormatOptions): ZoneFormat {
  const formats = new Map<string, Intl.DateTimeFormat>()
  return (timeZone, instant) => {
    const format = formats.get(timeZone) ?? formatIn(timeZone, locale, options)
    formats.set(timeZone, format)
    return format.format(instant)
  }
}
