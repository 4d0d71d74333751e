import type { StartCallRequest } from '@/infrastructure/api/api.generated';
import { type Action, useAction } from '@/infrastructure/feedback/use-action.hook';

import { useCalling } from '../calling.provider';

export function useStartCall(): Action<StartCallRequest> {
  const { calls } = useCalling();
  return useAction((request: StartCallRequest) => calls.startCall(request));
}
