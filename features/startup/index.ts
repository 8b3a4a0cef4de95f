export * from './StorageGate';
