'use dom';

import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';

import { WorldOutline } from '../world-outline';
import { LeafletMap, type LeafletMapProps } from './leaflet-map.web';

const outline = new WorldOutline();

/** Runs the browser's map in a phone's web view. Props cross as JSON, and functions as asynchronous calls. */
export default function LeafletDomMap(
  props: Omit<LeafletMapProps, 'outline'> & { dom: DOMProps },
): ReactElement {
  return <LeafletMap {...props} outline={outline} />;
}
