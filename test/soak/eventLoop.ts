import { setImmediate as drainMicrotasks } from 'node:timers/promises';

const MAX_TASK_COUNT = 100_000;

/**
 * Virtual time. One task runs at a time and real I/O happens only inside tasks, so the interleaving of devices depends
 * on the seed alone.
 */
export class EventLoop {
  elapsedMs = 0;
  private tasks = [];

  /** Resolves with the result of `run`. An error of `run` ends the simulation. */
  scheduleTask(delayMs, run) {
    return new Promise((resolve) => {
      const dueTime = this.elapsedMs + delayMs;
      const index = this.tasks.findLastIndex((task) => task.dueTime <= dueTime) + 1;
      this.tasks.splice(index, 0, { dueTime, run: async () => resolve(await run()) });
    });
  }

  resolveAfter(delayMs, value = undefined) {
    return this.scheduleTask(delayMs, () => value);
  }

  async advanceTime(durationMs) {
    const endTime = this.elapsedMs + durationMs;
    await this.runTasks(endTime);
    this.elapsedMs = endTime;
  }

  /** Runs the tasks that are due by `endTime`, including those that they schedule. */
  async runTasks(endTime = Infinity) {
    await drainMicrotasks();
    for (let taskCount = 0; this.tasks[0]?.dueTime <= endTime; taskCount++) {
      if (taskCount === MAX_TASK_COUNT) throw new Error(`Devices are still busy after ${MAX_TASK_COUNT} tasks`);
      const task = this.tasks.shift();
      this.elapsedMs = task.dueTime;
      await task.run();
      await drainMicrotasks();
    }
  }
}
