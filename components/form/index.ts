export * from './FormControl';
export * from './FormPasswordField';
export * from './FormTextField';
