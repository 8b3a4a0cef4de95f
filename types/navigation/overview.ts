export type OverviewParams = {
  Overview: undefined;
  OverviewList: { figure: string; group?: string; day?: string };
  OverviewDevices: undefined;
};
