import { createContext } from 'react';

import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import type { AppDependencies } from './dependencies.types';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
