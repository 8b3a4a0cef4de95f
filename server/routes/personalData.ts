import type { Api } from '../http/api';

export const registerPersonalDataRoutes: (api: Api) => void = () => undefined;
