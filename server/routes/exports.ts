import type { Api } from '../http/api';

export const registerExportRoutes: (api: Api) => void = () => undefined;
