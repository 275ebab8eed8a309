const { spacing } = require('tailwindcss/defaultTheme')
const { colors, fonts } = require('./lib/theme')

// Only text is in rem, so that large text grows the words and not the gaps between them.
const inPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: Object.fromEntries(Object.entries(spacing).map(([key, v]) => [key, inPixels(v)])),
    extend: {
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
      backgroundImage: {
        'corner-glow': `radial-gradient(360px at 0 0, ${colors.glow}, ${colors.page})`,
      },
      maxWidth: { form: '560px' },
      fontFamily: {
        regular: [fonts.regular, 'system-ui', 'sans-serif'],
        strong: [fonts.strong, 'system-ui', 'sans-serif'],
      },
    },
  },
}
