// Each token is a CSS variable, set by src/theme/ThemeRoot.tsx.
const colorTokens = [
  'background',
  'card',
  'control',
  'border',
  'control-border',
  'text',
  'text-muted',
  'primary',
  'on-primary',
  'primary-text',
  'danger',
  'on-danger',
  'danger-text',
  'success-text',
  'warning-text',
  'warning-tint',
  'highlight',
  'on-accent',
  'blue',
  'blue-tint',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...Object.fromEntries(
        colorTokens.map(token => [token, `var(--color-${token})`]),
      ),
    },
    extend: {
      borderRadius: { card: '16px', bubble: '20px' },
      maxWidth: { content: '720px' },
    },
  },
};
