/** The address that the build was made with; empty if users enter it themselves. */
export const DEFAULT_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
