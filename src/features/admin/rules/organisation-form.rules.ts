import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import type {
  MapArea,
  Organisation,
  OrganisationSettings,
  UpdateOrganisationRequest,
} from '@/infrastructure/api/api.generated';
import { type Language, selectLanguage } from '@/infrastructure/i18n/language.catalog';

import { parseCoordinates } from './coordinate-input.rules';

/** Two pixels of the 256-pixel world at zoom 0. */
const MOVE_TOLERANCE_DEGREES = (2 * 360) / 256;

export interface OrganisationValues {
  name: string;
  defaultLanguage: Language;
  /** What the map shows. */
  mapArea: MapArea;
  /** The centre as typed. It takes precedence over the centre of `mapArea`. */
  mapCentre: string;
}

export function toOrganisationValues({
  name,
  defaultLanguage,
  defaultMapArea,
}: Organisation | OrganisationSettings): OrganisationValues {
  return {
    name,
    defaultLanguage: selectLanguage([defaultLanguage]),
    mapArea: defaultMapArea,
    mapCentre: formatCoordinates(defaultMapArea),
  };
}

export function toOrganisationRequest({
  mapArea,
  mapCentre,
  ...fields
}: OrganisationValues): UpdateOrganisationRequest {
  const defaultMapArea = { ...mapArea, ...parseCoordinates(mapCentre), zoom: Math.round(mapArea.zoom) };
  return { ...fields, defaultMapArea };
}

/** A map also reports its area, rounded to pixels, after a layout. That is not an edit. */
export function hasMapMoved(previousArea: MapArea, area: MapArea): boolean {
  const distanceDegrees = Math.hypot(area.lat - previousArea.lat, area.lng - previousArea.lng);
  return (
    Math.round(area.zoom) !== Math.round(previousArea.zoom) ||
    distanceDegrees > MOVE_TOLERANCE_DEGREES / 2 ** area.zoom
  );
}
