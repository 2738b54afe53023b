/** A phone needs no asking: its documents folder is permanent and has no fixed number of files. */
export const makeStorageRoom = (): Promise<void> => Promise.resolve();
