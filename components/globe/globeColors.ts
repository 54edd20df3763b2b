/** The globe is the same in both themes. */
export const GLOBE_COLORS = {
  space: '#060D1C',
  transparentSpace: '#060D1C00',
  atmosphere: '#6FA8FF',
  ocean: '#2051A3',
  land: '#5988C9',
  border: '#1B4189',
  graticule: '#FFFFFF',
  shadow: '#040A18',
  route: '#FFD699',
  airport: '#FFFFFF',
  plane: '#FFFFFF',
  planeOutline: '#0A1F4759',
  labelBackground: '#060D1CB3',
} as const;
