export type CatalogParams = {
  CatalogFile: { catalogFileId: string };
  CatalogProduct: { productId: string };
  PrepareForFair: undefined;
};
