import { commands } from '@/domain/commands/registry';
import type { Api } from '../http/api';
import { registerCommandRoute } from '../http/commandRoute';
import { registerAuthRoutes } from './auth';
import { registerCatalogFileRoutes } from './catalogFiles';
import { registerChangeRoutes } from './changes';
import { registerCompanyRoutes } from './company';
import { registerConversationRoutes } from './conversations';
import { registerEventRoutes } from './events';
import { registerFollowUpRoutes } from './followUps';
import { registerHealthRoutes } from './health';
import { registerImportRoutes } from './imports';
import { registerLeadRoutes } from './leads';
import { registerMediaRoutes } from './media';
import { registerPeopleRoutes } from './people';
import { registerProductRoutes } from './products';
import { registerQuotationRoutes } from './quotations';
import { registerUserRoutes } from './users';

export function registerRoutes(api: Api): void {
  for (const command of Object.values(commands)) registerCommandRoute(api, command);
  registerAuthRoutes(api);
  registerCatalogFileRoutes(api);
  registerChangeRoutes(api);
  registerCompanyRoutes(api);
  registerConversationRoutes(api);
  registerEventRoutes(api);
  registerFollowUpRoutes(api);
  registerHealthRoutes(api);
  registerImportRoutes(api);
  registerLeadRoutes(api);
  registerMediaRoutes(api);
  registerPeopleRoutes(api);
  registerProductRoutes(api);
  registerQuotationRoutes(api);
  registerUserRoutes(api);
}
