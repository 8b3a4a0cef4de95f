import { restrictToManagers } from '@/features/shell';
import type { Routes } from '@/types/navigation';
import { DeviceListScreen } from './devices/DeviceListScreen';
import { FigureListScreen } from './FigureListScreen';
import { OverviewScreen } from './OverviewScreen';

export { ExportRow } from './ExportControls';

export const overviewRoutes: Routes = {
  Overview: { component: restrictToManagers(OverviewScreen), path: 'overview', needsStand: true },
  OverviewList: { component: restrictToManagers(FigureListScreen), path: 'overview/figures/:figure', needsStand: true },
  OverviewDevices: { component: restrictToManagers(DeviceListScreen), path: 'overview/devices', needsStand: true },
};
