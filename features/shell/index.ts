export * from './DraftNotices';
export * from './FallbackScreens';
export * from './LoadedGate';
export * from './RequestBar';
export * from './SaveBar';
export * from './Screen';
export * from './SyncBadge';
export { useSyncSummary } from './SyncButton';
export * from './NumberField';
