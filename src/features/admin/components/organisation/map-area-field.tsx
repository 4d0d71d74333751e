import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VERBATIM_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { MapView } from '@/domains/maps/components/map-view';
import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import type { MapArea } from '@/infrastructure/api/api.generated';

import { parseCoordinates } from '../../rules/coordinate-input.rules';
import { hasMapMoved, type OrganisationValues } from '../../rules/organisation-form.rules';

export function MapAreaField({ form }: { form: UseFormReturn<OrganisationValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'mapArea' });

  function applyMapArea(area: MapArea): void {
    if (!hasMapMoved(field.value, area)) return;
    field.onChange(area);
    form.setValue('mapCentre', formatCoordinates(area), { shouldDirty: true, shouldValidate: true });
  }

  function applyTypedCentre(): void {
    const centre = parseCoordinates(form.getValues('mapCentre'));
    if (centre) applyMapArea({ ...field.value, ...centre });
  }

  return (
    <View className="gap-3">
      <FormField
        {...VERBATIM_FIELD_PROPS}
        control={form.control}
        name="mapCentre"
        label={t('admin.fields.defaultMapArea')}
        icon="location-outline"
        hint={t('admin.organisation.mapHint')}
        autoComplete="off"
        enterKeyHint="done"
        validate={(value) => parseCoordinates(value) !== null || t('admin.validation.coordinates')}
        onBlur={applyTypedCentre}
      />
      <View className="h-72 overflow-hidden rounded-md border border-divider">
        <MapView area={field.value} onAreaChange={applyMapArea} pin={field.value} />
      </View>
    </View>
  );
}
