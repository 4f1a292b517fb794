// CommonJS, because tailwind.config.js and app.config.js read it too.

const fixedColors = {
  ink: '#151C23',
  brand: '#7EE081',
  amber: '#FFC266',
  white: '#FFFFFF',
  'switch-on': '#1F9D4D',
  'on-card': '#D5DCE1',
  'card-edge': '#FFFFFF1F',
};

const light = {
  background: '#F2F4F3',
  surface: '#FFFFFF',
  border: '#E3E7E6',
  control: '#C3CACF',
  'tab-bar': '#151C23',
  text: '#151C23',
  muted: '#5C6873',
  accent: '#157A3C',
  'accent-soft': '#E2F6E4',
  danger: '#C22F2A',
  'danger-soft': '#FDECEA',
  warning: '#8F5400',
  'warning-soft': '#FFF1D6',
  info: '#1F5FD6',
  'info-soft': '#E6EEFD',
};

const dark = {
  background: '#0D1217',
  surface: '#1A222B',
  border: '#29333E',
  control: '#3D4A57',
  'tab-bar': '#1A222B',
  text: '#F2F5F4',
  muted: '#9AA7B2',
  accent: '#7EE081',
  'accent-soft': '#1B3526',
  danger: '#FF8A80',
  'danger-soft': '#3A1F1F',
  warning: '#FFC266',
  'warning-soft': '#3A2D14',
  info: '#8AB4FF',
  'info-soft': '#1A2A47',
};

// For screens and headers that are dark in both system themes.
const night = { ...dark, background: fixedColors.ink, surface: '#232D38' };

const gradients = {
  balance: ['#9BEA96', '#69D37A'],
  card: ['#222E39', '#10161C', '#17432B'],
  frozenBalance: ['#D6E6FB', '#A9C8F2'],
  frozenCard: ['#2B3A4A', '#16202B', '#22406B'],
};

// White text has a contrast of at least 4.5 on each first stop.
const merchantGradients = [
  ['#C2410C', '#7C2D12'],
  ['#0F766E', '#134E4A'],
  ['#B45309', '#7C2D12'],
  ['#1D4ED8', '#1E3A8A'],
  ['#7E22CE', '#4C1D95'],
  ['#BE185D', '#831843'],
  ['#15803D', '#14532D'],
  ['#0369A1', '#0C4A6E'],
];

const chartColors = ['#1F9D4D', '#2F6FE4', '#E8981C', '#98A4B3'];

module.exports = {
  fixedColors,
  themes: { light, dark, night },
  gradients,
  merchantGradients,
  chartColors,
};
