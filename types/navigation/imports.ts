export type ImportParams = {
  Import: { kind: 'people' | 'products' };
};
