import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { darkColors, lightColors, type Palette } from './theme/colors';
import { GUTTER } from './theme/layout';

function createColorVariables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [
      `--color-${token}`,
      color,
    ]),
  );
}

export default {
  content: [
    './App.tsx',
    './{components,navigation,screens,services}/**/!(*.test).tsx',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(
      Object.keys(lightColors).map(token => [token, `var(--color-${token})`]),
    ),
    // A weight is a font file: fontWeight would make Android fall back to the system font.
    fontFamily: {
      display: 'Fraunces-ExtraBold',
      heading: 'Fraunces-Bold',
      strong: 'PlusJakartaSans-Bold',
      label: 'PlusJakartaSans-SemiBold',
      body: 'PlusJakartaSans-Medium',
    },
    // Fraunces needs a line height of 1.233 em, or the phones clip accents and descenders.
    fontSize: {
      display: ['34px', '42px'],
      title: ['30px', '37px'],
      statistic: ['24px', '30px'],
      heading: ['19px', '24px'],
      rowTitle: ['17px', '22px'],
      button: ['16px', '22px'],
      body: ['15px', '21px'],
      label: ['14px', '20px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: {
      borderRadius: {
        field: '14px',
        tile: '16px',
        panel: '20px',
        hero: '28px',
      },
      spacing: { gutter: `${GUTTER}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(darkColors),
        },
      }),
    ),
  ],
} satisfies Config;
