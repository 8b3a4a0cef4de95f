import { ACCOUNT_REQUESTS } from './accountRequests';
import { COMPANY_REQUESTS } from './companyRequests';
import { PERSONAL_DATA_REQUESTS } from './personalDataRequests';
import { VISITOR_REQUESTS } from './visitorRequests';

const REQUEST_BUILDERS = { ...ACCOUNT_REQUESTS, ...COMPANY_REQUESTS, ...PERSONAL_DATA_REQUESTS, ...VISITOR_REQUESTS };

/** Returns `{ path, query, body, file }` for a request that succeeds for a permitted caller. */
export async function buildValidRequest(route, fixture) {
  const buildRequest = REQUEST_BUILDERS[route];
  if (!buildRequest) throw new Error(`Route "${route}" has no request builder in test/support/routes`);
  return buildRequest(fixture);
}
