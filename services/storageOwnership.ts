/** Resolves to whether this instance may use the storage. A phone runs only one instance of the app. */
export const claimStorage: (options: { takeOver: boolean }) => Promise<boolean> = () => Promise.resolve(true);
