export type OverviewParams = {
  Overview: undefined;
};
