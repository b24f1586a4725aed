export { useNotifications } from "./hooks";
export { askToNotify, turnOnNotifications, useNotificationPermission } from "./permission";
export { cancelReminder, scheduleReminder } from "./tray";
