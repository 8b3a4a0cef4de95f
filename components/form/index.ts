export * from './DiscardGuard';
export * from './FormControl';
export * from './FormPasswordField';
export * from './FormTextField';
