import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCalling } from '@/domains/calling/calling.provider';
import { getVideoLayer } from '@/infrastructure/media/conference/simulcast.rules';

import type { Size, Tile } from '../rules/call-layout.rules';

/** Requests the video of `tile` in the size at which it is shown, and pauses it while it is not shown. */
export function useVideoLayer({ participantId, videoSource }: Tile, { width, height }: Size): void {
  const videoLayers = useStore(useCalling().calls.state, ({ activeCall }) => activeCall?.videoLayers);
  // A screen is sent in the highest layer only.
  const layer = videoSource === 'screen' ? 'high' : getVideoLayer(width, height);

  useEffect(() => {
    videoLayers?.setState({ [participantId]: layer });
    return () => videoLayers?.setState({ [participantId]: 'paused' });
  }, [videoLayers, participantId, layer]);
}
