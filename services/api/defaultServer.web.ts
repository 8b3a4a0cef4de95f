/** The server delivers the web app, so it is the page's origin unless the build names another. */
export const DEFAULT_SERVER_URL: string = process.env.EXPO_PUBLIC_WEB_SERVER_URL ?? location.origin;

/** The content security policy allows no other server. Users open that server's own web app instead. */
export const CAN_CHANGE_SERVER: boolean = false;
