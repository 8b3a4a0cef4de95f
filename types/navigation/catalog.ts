export type CatalogParams = {
  CatalogFile: { catalogFileId: string };
};
