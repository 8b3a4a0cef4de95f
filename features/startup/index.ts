export * from './StorageGate';
export * from './offerUpdates';
