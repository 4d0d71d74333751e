import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/detail-header';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { useTileSource } from '@/domains/maps/use-tile-source.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { LocationPicker } from '../components/location-picker';

export function LocationPickerScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const tileSource = useTileSource();

  return (
    <Screen>
      <DetailHeader title={t('location.picker.title')} onBack={goBack} />
      {tileSource === undefined ? (
        <View className="flex-1 justify-center">
          <Spinner />
        </View>
      ) : (
        <LocationPicker conversationId={route.params.conversationId} tileSource={tileSource} />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
