import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import type { Coordinates, MapArea, TileSource } from '@/infrastructure/maps/maps.types';
import { getAreaAround } from '@/infrastructure/maps/tile.rules';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

export interface PinPlacement {
  area: MapArea;
  setArea: (area: MapArea) => void;
  pin: Coordinates;
  movePin: (pin: Coordinates) => void;
  locateDevice: () => void;
  isLocating: boolean;
  isPermissionDenied: boolean;
  hasLocatingFailed: boolean;
  /** Null unless the pin is on the device's position. */
  accuracyMeters: number | null;
}

/** Starts on the default area and moves to the device's position, unless the user has moved the pin. */
export function usePinPlacement(tileSource: TileSource | null): PinPlacement {
  const { defaultMapArea } = useSession().organisation;
  const { maps, permissions } = useDependencies();
  const isPermissionDenied = usePermissionStatus('location') === 'denied';
  const [area, setArea] = useState(defaultMapArea);
  const [pin, setPin] = useState<Coordinates>({ lat: defaultMapArea.lat, lng: defaultMapArea.lng });
  const [isPinManual, setIsPinManual] = useState(false);
  const positionRequest = useMutation({
    mutationFn: async () =>
      (await permissions.requestPermission('location')) ? maps.getDevicePosition() : null,
  });

  function locateDevice(): void {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => {
        if (position === null) return;
        setPin(position.coordinates);
        setArea(getAreaAround(tileSource, position.coordinates));
      },
    });
  }

  function movePin(coordinates: Coordinates): void {
    // Resetting detaches `onSuccess`, so a position that arrives later does not move the pin again.
    positionRequest.reset();
    setIsPinManual(true);
    setPin(coordinates);
  }

  const locateAutomatically = useEffectEvent(() => {
    // Asking again directly after a refusal would show Android's prompt twice.
    const isJustRefused = isPermissionDenied && !positionRequest.isIdle;
    if (!isPinManual && !isJustRefused) locateDevice();
  });
  // Runs again when the user returns from allowing access in the settings.
  useEffect(() => locateAutomatically(), [isPermissionDenied]);

  return {
    area,
    setArea,
    pin,
    movePin,
    locateDevice,
    isLocating: positionRequest.isPending,
    isPermissionDenied,
    hasLocatingFailed: positionRequest.isError,
    accuracyMeters: positionRequest.data?.accuracyMeters ?? null,
  };
}
