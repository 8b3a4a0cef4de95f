// A browser has no keychain; its storage is protected by the origin and the content security policy.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
