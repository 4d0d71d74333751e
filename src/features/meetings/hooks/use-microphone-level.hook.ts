import { clamp } from 'es-toolkit/math';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

export const MAX_MICROPHONE_LEVEL = 8;
const SILENCE_DECIBELS = -60;
const MAX_LEVEL_DECIBELS = -15;

function getLevel(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const fraction = (10 * Math.log10(power) - SILENCE_DECIBELS) / (MAX_LEVEL_DECIBELS - SILENCE_DECIBELS);
  return Math.round(clamp(fraction, 0, 1) * MAX_MICROPHONE_LEVEL);
}

/** Opens the microphone while mounted. Returns its level, or null when it is denied, missing or busy. */
export function useMicrophoneLevel(): number | null {
  const { microphoneMeter, permissions } = useDependencies();
  const [level, setLevel] = useState<number | null>(0);

  useEffect(() => {
    const opening = permissions
      .requestPermission('microphone')
      .then((isGranted) =>
        isGranted ? microphoneMeter.startSampling((samples) => setLevel(getLevel(samples))) : null,
      )
      .catch(() => null);
    void opening.then((stopSampling) => stopSampling === null && setLevel(null));
    return () => void opening.then((stopSampling) => stopSampling?.());
  }, [microphoneMeter, permissions]);

  return level;
}
