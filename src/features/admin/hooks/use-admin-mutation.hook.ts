import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';

import { ADMIN_QUERY_KEY } from '../admin.constants';

/** Runs an admin's change, and succeeds once the lists on screen show it. */
export function useAdminMutation<Input = void, Result = unknown>(
  applyChange: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Input) => applyChange(input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ADMIN_QUERY_KEY }),
  });
}
