export const notifier = undefined;
