export type AdminParams = {
  AdminEvents: undefined;
};
