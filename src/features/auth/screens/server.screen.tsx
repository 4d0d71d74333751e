import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { formatServerAddress } from '@/domains/session/server-address.rules';
import { useSignInFlow, useSignInState } from '@/domains/session/session.provider';

import { ServerForm } from '../components/server-form';
import { SignInSkeleton } from '../components/sign-in-skeleton';

export function ServerScreen(): ReactElement {
  const signInFlow = useSignInFlow();
  const { server } = useSignInState();
  const knownServerUrl = useQuery({
    queryKey: ['knownServerUrl'],
    queryFn: () => signInFlow.getKnownServerUrl(),
  });
  if (knownServerUrl.isPending) return <SignInSkeleton />;

  const initialUrl = server?.url ?? knownServerUrl.data;
  return (
    <ServerForm
      initialAddress={initialUrl ? formatServerAddress(initialUrl) : ''}
      isChangingServer={server !== null}
    />
  );
}
