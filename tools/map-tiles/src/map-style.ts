/** `land` and `water` continue the app's world outline: keep them equal to `mapColors` in its tokens. */
export const COLORS = {
  land: '#E9EDF3',
  water: '#B9D7F1',
  building: '#DDE2EC',
  road: '#FFFFFF',
  roadCasing: '#D3D9E5',
  halo: '#FFFFFF',
  roadLabel: '#5B6478',
  districtLabel: '#46557A',
  parkLabel: '#2F6B45',
  landmarkLabel: '#565F86',
  stationLabel: '#1657B0',
};

export const LAND_USE_COLORS: Record<string, string> = {
  park: '#CFE8D2',
  grass: '#CFE8D2',
  wood: '#C0DFC5',
  pitch: '#B8DCC0',
  school: '#E7E5F1',
  hospital: '#F4E5E8',
};

export interface RoadStyle {
  roadClass: string;
  /** At zoom 16. */
  widthPx: number;
  minZoom: number;
  labelMinZoom: number;
}

/** In drawing order: the most important road is last. */
export const ROAD_STYLES: RoadStyle[] = [
  { roadClass: 'path', widthPx: 0.9, minZoom: 16, labelMinZoom: Infinity },
  { roadClass: 'service', widthPx: 2.5, minZoom: 15, labelMinZoom: 17 },
  { roadClass: 'pedestrian', widthPx: 3, minZoom: 15, labelMinZoom: 17 },
  { roadClass: 'link', widthPx: 5, minZoom: 14, labelMinZoom: Infinity },
  { roadClass: 'street_limited', widthPx: 5, minZoom: 14, labelMinZoom: 16 },
  { roadClass: 'street', widthPx: 6.5, minZoom: 13, labelMinZoom: 16 },
  { roadClass: 'tertiary', widthPx: 9, minZoom: 12, labelMinZoom: 15 },
  { roadClass: 'secondary', widthPx: 10, minZoom: 0, labelMinZoom: 15 },
  { roadClass: 'primary', widthPx: 11, minZoom: 0, labelMinZoom: 14 },
];

export function getRoadWidthPx({ widthPx }: RoadStyle, zoom: number): number {
  return widthPx * 1.8 ** (zoom - 16);
}
