export * from './ErrorBoundary';
export * from './HeaderButton';
export * from './HeaderChip';
export * from './HiddenDuringSearch';
export { KeyboardProvider } from './keyboard';
export * from './PlainFrame';
export * from './ScreenFrame';
export * from './TabBar';
