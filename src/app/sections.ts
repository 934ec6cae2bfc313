import {
  mdiCctv,
  mdiCogOutline,
  mdiFloorPlan,
  mdiLightbulbGroupOutline,
  mdiLightningBoltOutline,
  mdiPlayCircleOutline,
  mdiViewDashboardOutline,
  mdiWidgetsOutline,
} from '@mdi/js';

import type { TabRoutes } from '@/lib/navigation';

export type Section = keyof TabRoutes;

export const SECTION_ICONS: Record<Section, string> = {
  Plan: mdiFloorPlan,
  Zones: mdiViewDashboardOutline,
  Devices: mdiLightbulbGroupOutline,
  Energy: mdiLightningBoltOutline,
  Scenarios: mdiPlayCircleOutline,
  Cameras: mdiCctv,
  Widgets: mdiWidgetsOutline,
  Settings: mdiCogOutline,
};

/** The drawer and the rail list them all. */
export const SECTIONS = Object.keys(SECTION_ICONS) as Section[];

export const TAB_BAR_SECTIONS: readonly Section[] = ['Plan', 'Zones', 'Devices', 'Energy', 'Settings'];
