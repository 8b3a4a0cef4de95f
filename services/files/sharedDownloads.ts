import { RequestError } from '../api/requestError';

interface ActiveDownload<Result> {
  result: Promise<Result>;
  controller: AbortController;
  callerCount: number;
}

/** Runs one download for each URL, however many callers request it at the same time. */
export class SharedDownloads<Result> {
  private readonly downloadsByUrl = new Map<string, ActiveDownload<Result>>();
  private isClosed = false;

  /** `signal` detaches its caller only. The download is aborted when no caller remains. */
  async joinDownload(
    url: string,
    runDownload: (signal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const previous = this.downloadsByUrl.get(url);
    // An aborted download finishes its cleanup before the next one writes to the same path.
    if (previous?.controller.signal.aborted) await Promise.allSettled([previous.result]);
    if (this.isClosed || signal?.aborted) throw new RequestError(null);

    const download = this.downloadsByUrl.get(url) ?? this.startDownload(url, runDownload);
    download.callerCount++;
    return new Promise((resolve, reject) => {
      function detachCaller() {
        download.callerCount--;
        if (download.callerCount === 0) download.controller.abort();
        reject(new RequestError(null));
      }
      signal?.addEventListener('abort', detachCaller);
      download.result.finally(() => signal?.removeEventListener('abort', detachCaller)).then(resolve, reject);
    });
  }

  /** Aborts the download for all of its callers. */
  cancelDownload(url: string): void {
    this.downloadsByUrl.get(url)?.controller.abort();
  }

  /** Aborts all downloads and rejects later ones. */
  close(): void {
    this.isClosed = true;
    for (const { controller } of this.downloadsByUrl.values()) controller.abort();
  }

  private startDownload(url: string, runDownload: (signal: AbortSignal) => Promise<Result>): ActiveDownload<Result> {
    const controller = new AbortController();
    const result = runDownload(controller.signal).finally(() => this.downloadsByUrl.delete(url));
    const download = { result, controller, callerCount: 0 };
    this.downloadsByUrl.set(url, download);
    return download;
  }
}
