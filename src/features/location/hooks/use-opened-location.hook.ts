import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '@/infrastructure/maps/maps.types';

export interface SharedLocation extends Coordinates {
  placeLabel: string | null;
}

/** The location is kept in memory, because a route parameter would put it in a browser's history. */
const QUERY_KEY = ['opened-location'];

export function useOpenLocation(): (sharedLocation: SharedLocation) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (sharedLocation) => {
    queryClient.setQueryData(QUERY_KEY, sharedLocation);
    navigation.navigate('LocationMap');
  };
}

/** Returns undefined after a browser has reloaded the page. */
export function useOpenedLocation(): SharedLocation | undefined {
  return useQuery<SharedLocation>({ queryKey: QUERY_KEY, queryFn: skipToken }).data;
}
