import { applySave, hasMissingReference } from './model';
import { isTrueReason } from './refusalReasons';
import { isAboutErasedVisitor } from './visitors';

const DEFAULT_TIMEOUT_MS = 30_000;
export const MAX_DELAY_MS = 45_000;
const LOGIN_PAGE = '<html>Accept the terms of the hall Wi-Fi</html>';

/** What a device receives for every request while its link is in one of these states. */
export const LINK_RESPONSES = {
  offline: null,
  loginPage200: { status: 200, body: LOGIN_PAGE },
  loginPage403: { status: 403, body: LOGIN_PAGE },
};

/** Faults that answer in place of the server. */
const INTERCEPTED_RESPONSES = {
  ...LINK_RESPONSES,
  badGateway: { status: 502, body: 'Bad Gateway' },
  throttled: { status: 429, body: 'Too Many Requests' },
};
const DELIVERY_FAULTS = [
  'lostRequest',
  'lostResponse',
  'repeat',
  'lateRequest',
  'lateResponse',
  'beforeCommit',
  'afterCommit',
];
const REQUEST_FAULTS = [...Object.keys(INTERCEPTED_RESPONSES), ...DELIVERY_FAULTS];

/** The device handles these itself, so none of them may end under "Needs attention". */
const PROTOCOL_CODES = ['session_expired', 'history_diverged', 'lead_exists'];
/** An erasure removes the follow-ups and unsent quotations of a person, so a write to one finds no record. */
const ERASURE_CODES = ['person_erased', 'not_found'];

function pickFault({ random, faultRate }, device, save) {
  if (device.link !== 'online') return device.link;
  return save?.persistentFault ?? (random.drawBoolean(faultRate) ? random.pickItem(REQUEST_FAULTS) : undefined);
}

function recordRefusal(world, save, refusal) {
  world.countEvent(`refusal.${refusal.code}`);
  if (PROTOCOL_CODES.includes(refusal.code)) return;
  save.refusalCodes.add(refusal.code);
  save.wasReferenceMissing = hasMissingReference(world.model, save);
  if (ERASURE_CODES.includes(refusal.code) && isAboutErasedVisitor(world, save)) return;
  if (!isTrueReason(world.model, save, refusal)) world.reportViolation('untrue_reason', save, JSON.stringify(refusal));
}

async function deliverRequest(world, { device, token, request, save }, fault) {
  const { response, hasCommitted, hasCrashed, errorLog } = await world.server.handleRequest(token, request, fault);
  const { status, body } = response;
  const target = save?.name ?? `${request.path} ${request.query?.scope ?? ''}`;
  world.writeTrace(device, `${target}: ${status} ${body.code ?? ''} ${hasCommitted ? 'committed' : ''} ${fault ?? ''}`);

  if (status >= 500 && !hasCrashed) world.reportViolation('server_error', save ?? device, errorLog);
  if (request.file && status === 201) world.model.uploadedMediaIds.add(request.query.id);
  if (hasCommitted && !save) world.countEvent('erasure.repeated');
  if (hasCommitted && save) {
    if (world.model.committedSaveIds.includes(save.id)) world.reportViolation('duplicate_save', save);
    applySave(world.model, save);
  }
  if (save && status >= 400 && status < 500) recordRefusal(world, save, body);
  return response;
}

async function transmitRequest(world, message, fault) {
  const { loop, random } = world;
  const drawDelay = (isLate) => random.drawInteger(5, isLate ? MAX_DELAY_MS : 300);
  if (fault in INTERCEPTED_RESPONSES) return loop.resolveAfter(drawDelay(false), INTERCEPTED_RESPONSES[fault]);

  const timeout = loop.resolveAfter(message.request.timeoutMs ?? DEFAULT_TIMEOUT_MS, null);
  if (fault === 'lostRequest') return timeout;
  if (fault === 'repeat') void loop.scheduleTask(drawDelay(true), () => deliverRequest(world, message));
  const delivery = loop
    .scheduleTask(drawDelay(fault === 'lateRequest'), () => deliverRequest(world, message, fault))
    .then((response) =>
      loop.resolveAfter(drawDelay(fault === 'lateResponse'), fault === 'lostResponse' ? null : response),
    );
  return Promise.race([delivery, timeout]);
}

/** Counts the failures of a save that a successful health check followed, which alone justify `repeated_failure`. */
function trackFailures({ device, request, save }, response) {
  const isApiResponse = typeof response?.body === 'object' && response.status < 500;
  if (save && !isApiResponse && response?.status !== 429) device.failedSaves.push(save);
  if (request.path !== '/health' || !isApiResponse) return;
  for (const failedSave of new Set(device.failedSaves.splice(0))) failedSave.failureCount++;
}

/** Carries one request of `message.device` to the server and its response back, with the faults of the seed. */
export async function sendOverNetwork(world, message) {
  const { device, request, save } = message;
  const fault = pickFault(world, device, save);
  world.countEvent(request.path.startsWith('/erasures/') ? 'request.erasure' : 'request.sent');
  if (fault) world.countEvent(`fault.${fault}`);
  if (save?.isWithdrawn) world.reportViolation('withdrawn_save_sent', save);

  const query = request.path === '/changes' ? { ...request.query, limit: world.pageSize } : request.query;
  const response = await transmitRequest(world, { ...message, request: { ...request, query } }, fault);
  trackFailures(message, response);
  return response;
}
