export const ALLOWED = 'allowed';

/*
 * A rule gives each caller `ALLOWED` or the status of the refusal.
 *
 * disabled:  an administrator whose account was disabled after signing in
 * outsider:  a manager of another event
 * colleague: staff of the event
 * owner:     staff of the event who made the addressed record or is assigned to it
 * admin:     an administrator who is no member of the event
 */
const EVERYONE = {
  anonymous: ALLOWED,
  disabled: ALLOWED,
  outsider: ALLOWED,
  colleague: ALLOWED,
  owner: ALLOWED,
  manager: ALLOWED,
  admin: ALLOWED,
};
const SIGNED_IN = { ...EVERYONE, anonymous: 401, disabled: 401 };
const EVENT_MEMBERS = { ...SIGNED_IN, outsider: 403 };
const EVENT_MANAGERS = { ...EVENT_MEMBERS, colleague: 403, owner: 403 };
const ADMINISTRATORS = { ...EVENT_MANAGERS, manager: 403 };
/** A record of another event is refused like a missing one. */
const RECORD_READERS = { ...SIGNED_IN, outsider: 404 };
const RECORD_EDITORS = { ...RECORD_READERS, colleague: 403 };
const RECORD_MANAGERS = { ...RECORD_EDITORS, owner: 403 };

/** `PUT /quotations/{clientRequestId}` with the stored document and the status `sent`. */
export const MARK_AS_SENT_RULE = EVENT_MEMBERS;

/** The table in docs/security.md, by route. */
export const PERMISSION_TABLE = {
  'GET /health': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'GET /auth/options': EVERYONE,
  'POST /auth/login': EVERYONE,
  'POST /auth/invitation/accept': EVERYONE,
  'POST /auth/password-reset': EVERYONE,
  'POST /auth/password-reset/confirm': EVERYONE,
  'POST /auth/sso/start': EVERYONE,
  'GET /auth/sso/callback': EVERYONE,
  'POST /auth/sso/token': EVERYONE,

  'POST /auth/logout': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PUT /me': SIGNED_IN,
  'PUT /me/password': SIGNED_IN,
  'GET /company': SIGNED_IN,
  'GET /events': SIGNED_IN,
  'GET /brands': SIGNED_IN,
  'GET /products': SIGNED_IN,
  'GET /templates': SIGNED_IN,
  'POST /media': SIGNED_IN,
  'POST /erasures/check': SIGNED_IN,
  'DELETE /media/{id}': { ...SIGNED_IN, outsider: 404, colleague: 404, manager: 404, admin: 404 },

  'GET /changes': EVENT_MEMBERS,
  'GET /events/{id}': EVENT_MEMBERS,
  'GET /stands': EVENT_MEMBERS,
  'GET /catalog-files': EVENT_MEMBERS,
  'GET /people': EVENT_MEMBERS,
  'POST /people': EVENT_MEMBERS,
  'POST /people/{id}/badges': EVENT_MEMBERS,
  'GET /conversations': EVENT_MEMBERS,
  'POST /conversations': EVENT_MEMBERS,
  'GET /leads': EVENT_MEMBERS,
  'POST /leads': EVENT_MEMBERS,
  'GET /followups': EVENT_MEMBERS,
  'GET /quotations': EVENT_MEMBERS,

  'GET /media/{id}': RECORD_READERS,
  'GET /people/{id}': RECORD_READERS,
  'PUT /people/{id}': RECORD_READERS,
  'GET /conversations/{id}': RECORD_READERS,
  'GET /leads/{id}': RECORD_READERS,
  'POST /followups': RECORD_READERS,
  'GET /followups/{id}': RECORD_READERS,
  'GET /quotations/{id}': RECORD_READERS,

  'PUT /conversations/{id}': RECORD_EDITORS,
  'PUT /followups/{id}': RECORD_EDITORS,
  'POST /followups/{id}/complete': RECORD_EDITORS,
  // An edit. A colleague may mark the unchanged quotation as sent; see MARK_AS_SENT_RULE.
  'PUT /quotations/{clientRequestId}': { ...EVENT_MEMBERS, colleague: 403 },

  'PUT /leads/{id}': RECORD_MANAGERS,
  'POST /leads/{id}/stage': RECORD_MANAGERS,
  'POST /followups/{id}/reopen': RECORD_MANAGERS,
  'GET /duplicates/{id}/{otherId}': RECORD_MANAGERS,
  'PUT /duplicates/{id}/{otherId}': RECORD_MANAGERS,
  'POST /people/{id}/merge': RECORD_MANAGERS,
  'GET /duplicates': { ...EVENT_MANAGERS, outsider: ALLOWED },
  'GET /events/{id}/devices': EVENT_MANAGERS,
  'GET /events/{id}/export': EVENT_MANAGERS,

  'PUT /company': ADMINISTRATORS,
  'POST /events': ADMINISTRATORS,
  'PUT /events/{id}': ADMINISTRATORS,
  'PUT /events/{id}/members/{userId}': ADMINISTRATORS,
  'DELETE /events/{id}/members/{userId}': ADMINISTRATORS,
  'POST /stands': ADMINISTRATORS,
  'PUT /stands/{id}': ADMINISTRATORS,
  'POST /catalog-files': ADMINISTRATORS,
  'PUT /catalog-files/{id}': ADMINISTRATORS,
  'POST /brands': ADMINISTRATORS,
  'PUT /brands/{id}': ADMINISTRATORS,
  'POST /products': ADMINISTRATORS,
  'PUT /products/{id}': ADMINISTRATORS,
  'POST /templates': ADMINISTRATORS,
  'PUT /templates/{id}': ADMINISTRATORS,
  'GET /imports/{kind}/sample': ADMINISTRATORS,
  'POST /imports/{kind}/preview': ADMINISTRATORS,
  'POST /imports/people/batches': ADMINISTRATORS,
  'POST /imports/products/batches': ADMINISTRATORS,
  'GET /users': ADMINISTRATORS,
  'POST /users': ADMINISTRATORS,
  'GET /users/{id}': ADMINISTRATORS,
  'PUT /users/{id}': ADMINISTRATORS,
  'POST /users/{id}/disable': ADMINISTRATORS,
  'POST /users/{id}/enable': ADMINISTRATORS,
  'GET /users/{id}/workload': ADMINISTRATORS,
  'GET /users/{id}/invitation': ADMINISTRATORS,
  'POST /users/{id}/invitation': ADMINISTRATORS,
  'GET /users/{id}/devices': ADMINISTRATORS,
  'DELETE /users/{id}/devices/{deviceId}': ADMINISTRATORS,
  'GET /personal-data': ADMINISTRATORS,
  'GET /personal-data/{id}': ADMINISTRATORS,
  'GET /people/{id}/export': ADMINISTRATORS,
  'POST /people/{id}/erase': ADMINISTRATORS,
  'GET /erasures/{id}': ADMINISTRATORS,
  'PUT /erasures/{id}': ADMINISTRATORS,
  'GET /audit-log': ADMINISTRATORS,
};
