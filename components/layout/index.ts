export * from './ErrorBoundary';
export * from './HeaderButton';
export * from './HeaderChip';
export { KeyboardProvider } from './keyboard';
export * from './PlainFrame';
export * from './ScreenFrame';
export * from './TabBar';
