import type { Api } from '../http/api';

export const registerLeadRoutes: (api: Api) => void = () => undefined;
