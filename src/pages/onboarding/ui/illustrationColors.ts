/** The illustration is the same in the light and the dark theme. */
export const ILLUSTRATION_COLORS = {
  skyTop: '#2B36C9',
  skyBottom: '#6C78FF',
  sun: '#FFC94D',
  road: '#1B2290',
  brand: '#3D4BF2',
  dark: '#12152B',
  light: '#FFFFFF',
};
