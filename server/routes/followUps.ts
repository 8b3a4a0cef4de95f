import type { Api } from '../http/api';

export const registerFollowUpRoutes: (api: Api) => void = () => undefined;
