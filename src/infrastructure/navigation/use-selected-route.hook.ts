import type { Route } from '@react-navigation/native';
import { createContext, use } from 'react';

/** The detail route that is open beside a list pane. A phone shows one pane at a time and has none. */
export const SelectedRouteContext = createContext<Route<string> | undefined>(undefined);

export function useSelectedRouteName(): string | undefined {
  return use(SelectedRouteContext)?.name;
}

export function useSelectedRouteParam(paramName: string): unknown {
  return Reflect.get(use(SelectedRouteContext)?.params ?? {}, paramName);
}
