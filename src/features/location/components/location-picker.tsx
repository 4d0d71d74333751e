import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { TextField } from '@/components/ui/text-field';
import { MapView } from '@/domains/maps/components/map-view';
import { roundCoordinates } from '@/domains/maps/coordinates.rules';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import type { TileSource } from '@/infrastructure/maps/maps.types';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';

import { type PinPlacement, usePinPlacement } from '../hooks/use-pin-placement.hook';
import { LocationSummary } from './location-summary';

const MAX_LABEL_LENGTH = 200;

interface LocationPickerProps {
  conversationId: string;
  tileSource: TileSource | null;
}

function describePin(t: TFunction, { isLocating, accuracyMeters }: PinPlacement): string {
  if (isLocating) return t('location.picker.locating');
  if (accuracyMeters === null) return t('location.picker.hint');
  return t('location.picker.accuracy', { meters: Math.max(1, Math.round(accuracyMeters)) });
}

export function LocationPicker({ conversationId, tileSource }: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useMessaging();
  const placement = usePinPlacement(tileSource);
  const { area, pin, isLocating } = placement;
  const [label, setLabel] = useState('');
  const [isSent, setIsSent] = useState(false);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);
  const placeLabel = label.trim() || undefined;
  const sendAction = useAction(async () => {
    await outbox.enqueueMessage({ conversationId, kind: 'location', ...roundCoordinates(pin), placeLabel });
    setIsSent(true);
  });
  // While locating, the pin is still on the default area, which the user has not chosen.
  const canSend = !isLocating && !sendAction.isRunning && !isSent;

  useDiscardConfirmation(placeLabel !== undefined && !isSent);
  useEffect(() => {
    if (isSent) navigation.dispatch(StackActions.popTo('Conversation', { conversationId }));
  }, [isSent, navigation, conversationId]);

  function sendLocation(): void {
    if (canSend) sendAction.run();
  }

  return (
    <>
      {placement.isPermissionDenied && !isNoticeDismissed && (
        <PermissionNotice
          shape="banner"
          message={t('location.picker.denied')}
          onDismiss={() => setIsNoticeDismissed(true)}
        />
      )}
      {placement.hasLocatingFailed && (
        <InlineAlert shape="banner" tone="warning" message={t('location.picker.unavailable')} />
      )}
      <MapView
        area={area}
        onAreaChange={placement.setArea}
        pin={pin}
        onPinChange={placement.movePin}
        controls={
          <>
            <IconButton
              icon="location-outline"
              iconSize={22}
              label={t('location.picker.centerPin')}
              onPress={() => placement.movePin({ lat: area.lat, lng: area.lng })}
            />
            <IconButton
              icon="navigate"
              iconSize={20}
              label={t('location.picker.locate')}
              onPress={() => {
                setIsNoticeDismissed(false);
                placement.locateDevice();
              }}
            />
          </>
        }
      />
      <ScrollView
        className="grow-0 border-t border-divider"
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="w-full max-w-content gap-3 self-center p-4">
          <LocationSummary title={describePin(t, placement)} coordinates={isLocating ? null : pin} />
          <TextField
            label={t('location.picker.label')}
            placeholder={t('location.picker.labelPlaceholder')}
            value={label}
            onChangeText={setLabel}
            maxLength={MAX_LABEL_LENGTH}
            autoComplete="off"
            enterKeyHint="send"
            onSubmitEditing={sendLocation}
          />
          <Button
            label={t('location.picker.send')}
            isDisabled={isLocating}
            isLoading={sendAction.isRunning}
            onPress={sendLocation}
          />
        </View>
      </ScrollView>
    </>
  );
}
