/** The brand's colours by meaning, shared by the app, the web pages, the mail and the widgets. */
const light = {
  page: '#F8F5EE',
  card: '#FFFFFF',
  text: '#141A26',
  quiet: '#565E6E',
  line: '#E2DCCD',
  blue: '#143A6B',
  onBlue: '#FFFFFF',
  blueWash: '#E8EEF7',
  brass: '#B3861F',
  brassText: '#7A5A0E',
  brassWash: '#F7EED6',
  secured: '#2F6B45',
  danger: '#A8232F',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0A1324',
  card: '#16243F',
  text: '#F3F1EA',
  quiet: '#A9B4C8',
  line: '#283B5E',
  blue: '#8DBBF2',
  onBlue: '#0A1324',
  blueWash: '#1D3153',
  brass: '#E6C265',
  brassText: '#E6C265',
  brassWash: '#2F3037',
  secured: '#7FD1A0',
  danger: '#FF9A9A',
};

export const palettes = { light, dark };
