import type { Api } from '../http/api';

export const registerUserRoutes: (api: Api) => void = () => undefined;
