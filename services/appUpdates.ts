/** A phone app contains its files and is updated by installing a new build. */
export const watchForUpdates: (onUpdateReady: (applyUpdate: () => void) => void) => void = () => undefined;
