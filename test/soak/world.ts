import { Device } from './device';
import { EventLoop } from './eventLoop';
import { START_TIME, USERS } from './fixture';
import { createModel } from './model';
import { createRandom } from './random';

const SHARED_DEVICE_COUNT = 2;
const NO_MUTATION = { wrapPorts: (ports) => ports, mapRequest: (request) => request };

/** The state of one seed. */
export class World {
  loop = new EventLoop();
  model = createModel();
  /** Everything that users entered, in order. Unlike `model`, a restore does not affect it. */
  savesById = new Map();
  /** The id under which the operator erased each visitor, by last name. A restore does not affect it. */
  erasedIdsByName = new Map();
  violations = [];
  counts = {};
  trace = [];

  constructor(server, seed, mutation = {}) {
    this.server = server;
    server.getTime = () => START_TIME + this.loop.elapsedMs;
    this.mutation = { ...NO_MUTATION, ...mutation };
    this.random = createRandom(seed);
    this.faultRate = this.random.pickItem([0.03, 0.15, 0.35]);
    this.pageSize = this.random.pickItem(['20', undefined, undefined]);
    this.backups = [{ ...server.initialBackup, model: createModel() }];
    this.devices = USERS.map(
      (user, index) =>
        new Device(
          this,
          `device${index}`,
          index < SHARED_DEVICE_COUNT ? [user, USERS[index + SHARED_DEVICE_COUNT]] : [user],
        ),
    );
  }

  countEvent(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  /** `subject` is anything with a `name`, such as a device or a save. */
  writeTrace(subject, message) {
    this.trace.push(`${this.loop.elapsedMs} ${subject.name} ${message}`.replace(/ +/g, ' ').trim());
  }

  reportViolation(rule, subject, detail = '') {
    this.writeTrace(subject, `VIOLATES ${rule} ${detail}`);
    this.countEvent(`violation.${rule}`);
    this.violations.push({ rule, subject: subject.name, detail });
  }
}
