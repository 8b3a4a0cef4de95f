export * from './describeError';
export * from './useDraftForm';
export * from './useRecords';
export * from './useSave';
export * from './useSchemaForm';
export * from './useServerUrl';
export * from './useStackNavigation';
export * from './useWorkspace';
