const light = {
  canvas: '#FFFFFF',
  ink: '#0E0E0E',
  muted: '#666666',
  divider: '#E0E0DB',
  fill: '#F1F1EE',
  sage: '#DDE7D8',
  sand: '#EFE4C8',
  clay: '#E9D8CF',
  sky: '#DCE8ED',
  positive: '#506D4F',
  water: '#7895A6',
  error: '#A45E54',
  scrim: '#0E0E0E66',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: '#1B2028',
  ink: '#F2EEE6',
  muted: '#AEB5BE',
  divider: '#3A424D',
  fill: '#252B34',
  sage: '#344338',
  sand: '#433821',
  clay: '#442F28',
  sky: '#253844',
  positive: '#B7CFB2',
  water: '#8DAFC0',
  error: '#CF8175',
  scrim: '#00000099',
};

export const palettes = { light, dark };
