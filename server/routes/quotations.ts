import type { Api } from '../http/api';

export const registerQuotationRoutes: (api: Api) => void = () => undefined;
