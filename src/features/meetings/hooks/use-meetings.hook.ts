import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/domains/session/session.provider';
import type { Meeting, MeetingSummary } from '@/infrastructure/api/api.generated';

/** A meeting ends, and its call starts, without an event. */
const REFETCH_INTERVAL_MS = 60_000;
const LIVE_QUERY_OPTIONS = { staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS };

export const meetingQueryKeys = {
  all: ['meetings'],
  upcoming: ['meetings', 'upcoming'],
  getMeeting: (id: string): string[] => ['meetings', 'meeting', id],
  getSummary: (code: string): string[] => ['meetings', 'summary', code],
};

function useMeetingUpdates(): void {
  const { realtime, queryClient } = useSession();
  useEffect(
    () =>
      realtime.subscribe('meeting:changed', () => {
        void queryClient.invalidateQueries({ queryKey: meetingQueryKeys.all });
      }),
    [realtime, queryClient],
  );
}

export function useUpcomingMeetings(): UseInfiniteQueryResult<Meeting[]> {
  const { api } = useSession();
  useMeetingUpdates();
  return useInfiniteQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: meetingQueryKeys.upcoming,
    queryFn: ({ pageParam, signal }) => api.get('/meetings', { query: { cursor: pageParam }, signal }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useMeeting(id: string): UseQueryResult<Meeting> {
  const { api } = useSession();
  useMeetingUpdates();
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: meetingQueryKeys.getMeeting(id),
    queryFn: ({ signal }) => api.get('/meetings/{id}', { path: { id }, signal }),
  });
}

/** Neither retried nor polled, because each lookup of an unknown code counts towards the server's limit. */
export function useMeetingSummary(code: string): UseQueryResult<MeetingSummary> {
  const { api } = useSession();
  useMeetingUpdates();
  return useQuery({
    queryKey: meetingQueryKeys.getSummary(code),
    queryFn: ({ signal }) => api.post('/meetings/lookup', { body: { code }, signal }),
    retry: false,
  });
}
