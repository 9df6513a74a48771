const path = require('node:path');

const {COLORS} = require('./constants/colors');
const {CARD_RADIUS, SHEET_RADIUS} = require('./constants/layout');

module.exports = {
  content: ['app', 'components'].map(directory =>
    path.join(__dirname, directory, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(
      Object.keys(COLORS.light).map(name => [name, `var(--color-${name})`]),
    ),
    extend: {
      borderRadius: {card: `${CARD_RADIUS}px`, sheet: `${SHEET_RADIUS}px`},
    },
  },
};
