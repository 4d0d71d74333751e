import { expect, type Page, type Route } from '@playwright/test';

import type { ApiPath, ApiResponse } from '@/infrastructure/api/api.types';

import { captureScreen } from './capture-screen';
import { getButton } from './messaging.actions';

export const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Schwarzenfels und Wolkenstein-Rodenegg';
export const LONG_EMAIL = 'maximiliane.von.hohenberg-schwarzenfels@corporate-finance.halden.example';

type GetPath = ApiPath<'get'>;

function matchPath(apiPath: string) {
  const pattern = new RegExp(`^${apiPath.replace(/\{\w+\}/g, '[^/]+')}$`);
  return (url: URL) => pattern.test(url.pathname);
}

/** Merges the result of `getChanges` into the server's answers to `GET apiPath`. */
export function patchResponse<Path extends GetPath>(
  page: Page,
  apiPath: Path,
  getChanges: (body: ApiResponse<'get', Path>) => Partial<ApiResponse<'get', Path>>,
) {
  return page.route(matchPath(apiPath), async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
  });
}

export function rejectRequests(page: Page, apiPath: string, status: number, code: string) {
  return page.route(matchPath(apiPath), (route) => route.fulfill({ status, json: { code, message: code } }));
}

/** Captures a screen while `apiPath` is loading, after it has failed, and offline. */
export async function captureLoadStates(
  page: Page,
  name: string,
  apiPath: GetPath,
  openScreen: () => Promise<unknown> = () => page.reload(),
) {
  const isApiPath = matchPath(apiPath);
  const heldRoutes: Route[] = [];
  await page.route(isApiPath, (route) => heldRoutes.push(route));
  await openScreen();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, `${name}-loading`, { isLoading: true });

  await rejectRequests(page, apiPath, 500, 'internal_error');
  const json = { code: 'internal_error', message: 'internal_error' };
  await Promise.all(heldRoutes.map((route) => route.fulfill({ status: 500, json })));
  await expect(page.getByText('The server ran into a problem').first()).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.unrouteAll();
  await page.context().setOffline(true);
  // In a wide window, the list beside the captured screen can have a button of the same name.
  await getButton(page, 'Retry').last().click();
  await expect(page.getByText('Can’t reach the server').first()).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}
