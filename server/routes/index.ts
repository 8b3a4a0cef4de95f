import { commands } from '@/domain/commands/registry';
import type { Api } from '../http/api';
import { registerCommandRoute } from '../http/commandRoute';
import { registerAuthRoutes } from './auth';
import { registerCatalogFileRoutes } from './catalogFiles';
import { registerChangeRoutes } from './changes';
import { registerCompanyRoutes } from './company';
import { registerConversationRoutes } from './conversations';
import { registerEventRoutes } from './events';
import { registerHealthRoutes } from './health';
import { registerMediaRoutes } from './media';
import { registerPeopleRoutes } from './people';
import { registerProductRoutes } from './products';

export function registerRoutes(api: Api): void {
  for (const command of Object.values(commands)) registerCommandRoute(api, command);
  registerAuthRoutes(api);
  registerCatalogFileRoutes(api);
  registerChangeRoutes(api);
  registerCompanyRoutes(api);
  registerConversationRoutes(api);
  registerEventRoutes(api);
  registerHealthRoutes(api);
  registerMediaRoutes(api);
  registerPeopleRoutes(api);
  registerProductRoutes(api);
}
