import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import type { CallParticipant } from '@/infrastructure/api/api.generated';

export type ParticipantAction = 'mute' | 'unmute' | 'admit' | 'hang-up';

interface ParticipantRequest {
  participant: CallParticipant;
  action: ParticipantAction;
}

/** Acts on another participant. The changed call arrives as an event. */
export function useParticipantAction(): UseMutationResult<unknown, Error, ParticipantRequest> {
  const { api } = useSession();
  return useMutation({
    mutationFn: ({ participant, action }: ParticipantRequest): Promise<unknown> =>
      api.post(`/calls/{id}/participants/{participantId}/${action}`, {
        path: { id: participant.callId, participantId: participant.id },
      }),
  });
}
