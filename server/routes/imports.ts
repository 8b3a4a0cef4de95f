import type { Api } from '../http/api';

export const registerImportRoutes: (api: Api) => void = () => undefined;
