/** A closed tab runs nothing. An open one is kept in step by the sync loop. */
export const scheduleBackgroundSync = async () => {};
