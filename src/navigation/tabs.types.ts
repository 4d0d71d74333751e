import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/icon';
import type { Role } from '@/infrastructure/api/api.generated';

import type { PageParamList, TabName } from './routes.types';

interface BaseTab {
  icon: IconName;
  selectedIcon: IconName;
  /** Shown on the icon while another tab is selected. */
  Badge?: ComponentType;
  detailRouteNames: string[];
  /** An account needs one of these roles to see the tab. */
  roles: Role[];
}

export interface ListTab extends BaseTab {
  name: Exclude<TabName, keyof PageParamList>;
  /** The tab's screen on a phone and its list pane in a wide window. */
  ListScreen: ComponentType;
}

export interface PageTab extends BaseTab {
  name: keyof PageParamList;
  /** Fills the width beside the rail, as do the tab's details. */
  PageScreen: ComponentType;
}

export type TabDefinition = ListTab | PageTab;
