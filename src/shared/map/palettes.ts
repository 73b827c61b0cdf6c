// The background is muted, and its green is pale, so that the only strong colours on the map are the pins.
export const lightMap = {
  land: '#F4F2ED',
  industry: '#ECE9E4',
  hospital: '#F6E7E4',
  wood: '#D9E8D0',
  park: '#E1EDD6',
  water: '#B9D8EA',
  building: '#E6E2DA',
  buildingEdge: '#D8D3C9',
  street: '#FFFFFF',
  streetEdge: '#DDD8CE',
  avenue: '#FFF3D1',
  avenueEdge: '#E5D3A6',
  rail: '#C5C1BA',
  border: '#B3A9C0',
  label: '#33312D',
  streetLabel: '#5E5A53',
  areaLabel: '#6F6880',
  waterLabel: '#35657F',
}

export type MapPalette = typeof lightMap

export const darkMap: MapPalette = {
  land: '#1F2224',
  industry: '#24272A',
  hospital: '#2E2628',
  wood: '#1E2D24',
  park: '#212E25',
  water: '#18354A',
  building: '#2B2F32',
  buildingEdge: '#34393D',
  street: '#3B4045',
  streetEdge: '#191B1D',
  avenue: '#585446',
  avenueEdge: '#191B1D',
  rail: '#464B50',
  border: '#625B75',
  label: '#E6E6E3',
  streetLabel: '#B8BBBD',
  areaLabel: '#A49DB8',
  waterLabel: '#86B4D1',
}

/** OpenStreetMap names many metro lines by a plain colour word. These are softer shades, nearer to the metro's signs. */
export const metroShades = {
  red: '#E42313',
  green: '#4FB04F',
  darkgreen: '#4FB04F',
  blue: '#0072BA',
  lightblue: '#1EBCEF',
  brown: '#915133',
  orange: '#F07E24',
  violet: '#943E90',
  yellow: '#FFCD1C',
  gray: '#ADACAC',
  lightgreen: '#BED12C',
}
