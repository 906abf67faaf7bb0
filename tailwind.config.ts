import type { Config } from 'tailwindcss';
import { themes } from './assets/palette';

// Lengths are pixels, not rems, so that a larger text size grows the text and leaves the gaps alone.
const spacing = Object.fromEntries(
  Array.from({ length: 193 }, (_, halves) => [halves / 2, `${halves * 2}px`]),
);
const colors = Object.fromEntries(Object.keys(themes.light).map((name) => [name, `var(--${name})`]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset is CommonJS without types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: { ...spacing, px: '1px' },
    borderRadius: {
      none: '0px',
      sm: '4px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
  },
} satisfies Config;
