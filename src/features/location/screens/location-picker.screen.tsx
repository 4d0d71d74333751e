import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/detail-header';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { useTileSource } from '@/domains/maps/use-tile-source.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { LocationPicker } from '../components/location-picker';
import { LocationSkeleton } from '../components/location-skeleton';

export function LocationPickerScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const tileSource = useTileSource();

  return (
    <Screen>
      <DetailHeader title={t('location.picker.title')} onBack={goBack} />
      {tileSource === undefined ? (
        <LocationSkeleton />
      ) : (
        <LocationPicker conversationId={route.params.conversationId} tileSource={tileSource} />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
