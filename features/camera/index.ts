export * from './CameraGate';
export * from './CardCamera';
export * from './CodeScanner';
