import { IDEMPOTENCY_KEY_HEADER } from '@/domain/protocol/http';
import { SyncEngine } from '@/sync/engine';
import { sendOverNetwork } from './network';

const MAX_STORAGE_LATENCY_MS = 20;
const WRITING_METHODS = ['write', 'add', 'remove', 'updateScope', 'removeScope'];

export class DiskError extends Error {}

const suspendForever = () => new Promise(() => undefined);

/** One run of the app on a device: a real engine, whose ports stop answering when the process ends. */
export class AppProcess {
  isAlive = true;
  /** False while the app starts or the user waits for an earlier action. */
  isIdle = false;
  /** The id that the engine gives the next write, which is the id of its save. */
  nextWriteId = null;

  constructor(world, device) {
    this.world = world;
    this.device = device;
    this.engine = new SyncEngine(device.account.user.id, world.mutation.wrapPorts(this.createPorts()));
  }

  /** Subscribes like `startScheduler`, whose timer the simulation replaces with calls of `syncNow` and `flushQueue`. */
  async start() {
    const { engine, device } = this;
    await engine.open();
    this.watchTask(engine.removeOrphanedFiles([...device.account.files.keys()]));
    engine.queue.writes.subscribe(() => this.flushQueue());
    engine.connection.state.subscribe(() => {
      if (engine.connection.state.get() === 'unauthorized') this.watchTask(device.switchAccount(device.account));
      else this.flushQueue();
    });
    this.syncNow();
    await engine.confirmed.selectEvent(device.eventId);
  }

  flushQueue() {
    this.watchTask(this.engine.sendWrites().then(this.engine.purgeErasedData));
    this.watchTask(this.engine.uploadFiles());
  }

  syncNow() {
    this.flushQueue();
    this.watchTask(this.engine.pullChanges().then(this.engine.purgeErasedData));
  }

  /** The user does nothing else on this device until `task` has finished. */
  blockUser(task) {
    this.isIdle = false;
    this.watchTask(task.finally(() => (this.isIdle = true)));
  }

  private watchTask(task) {
    task.catch((error) => {
      if (!(error instanceof DiskError)) this.world.reportViolation('device_error', this.device, error.stack);
    });
  }

  private createPorts() {
    const { world, device } = this;
    const { account, replica, token } = device;
    const sendRequest = async (request, save) => {
      const message = { device, token, save, request: world.mutation.mapRequest(request) };
      const response = this.isAlive && (await sendOverNetwork(world, message));
      return this.isAlive ? response : suspendForever();
    };
    const uploadFile = async (id) => {
      if (!account.files.has(id)) return null;
      const write = this.engine.queue.writes.get().find(({ mediaIds }) => mediaIds.includes(id));
      return sendRequest(
        { method: 'POST', path: '/media', query: { id }, file: account.files.get(id) },
        world.savesById.get(write.id),
      );
    };
    return {
      storage: this.wrapStorage(account.storage),
      acceptedWrites: this.wrapStorage(account.acceptedWrites),
      replica: this.wrapStorage(replica),
      mediaOutbox: { ...this.wrapStorage({ remove: (id) => void account.files.delete(id) }), upload: uploadFile },
      sendRequest: (request) => sendRequest(request, world.savesById.get(request.headers?.[IDEMPOTENCY_KEY_HEADER])),
      clock: {
        getWallTime: () => world.server.getTime() + device.clockOffsetMs,
        getMonotonicTime: () => world.loop.elapsedMs,
      },
      createId: () => this.nextWriteId,
    };
  }

  private wrapStorage(port) {
    const methods = Object.entries(port).filter(([, method]) => typeof method === 'function');
    return Object.fromEntries(
      methods.map(([name, method]) => [name, (...parameters) => this.callStorage(name, () => method(...parameters))]),
    );
  }

  /** The process can be killed both before a call takes effect and before its caller learns that it did. */
  private async callStorage(methodName, call) {
    const { world, device } = this;
    await world.loop.resolveAfter(world.random.drawInteger(0, MAX_STORAGE_LATENCY_MS));
    await this.passKillPoint();
    if (WRITING_METHODS.includes(methodName) && --device.diskErrorCountdown === 0) {
      world.countEvent('fault.diskError');
      world.writeTrace(device, `disk error in ${methodName}`);
      throw new DiskError(`Injected failure of ${methodName}`);
    }
    const result = await call();
    await this.passKillPoint();
    return result;
  }

  private async passKillPoint() {
    if (this.isAlive && --this.device.killCountdown === 0) this.device.killApp();
    if (!this.isAlive) await suspendForever();
  }
}
