const CONFIGURED_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** The address that the build was made with, without a trailing slash; empty if users enter it themselves. */
export const DEFAULT_SERVER_URL = CONFIGURED_URL.replace(/\/$/, '');

export const CAN_CHANGE_SERVER: boolean = true;
