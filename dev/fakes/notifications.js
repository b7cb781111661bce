/** Local notifications in memory. Tests read `scheduledById` and `presented`. */
export function createFakeNotifications() {
  const scheduledById = new Map();
  const presented = [];
  let permission = 'undetermined';

  return {
    scheduledById,
    presented,
    setPermission(status) {
      permission = status;
    },
    async getPermission() {
      return permission;
    },
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async schedule(notification) {
      scheduledById.set(notification.id, notification);
    },
    async present(notification) {
      presented.push(notification);
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    async cancelAll() {
      scheduledById.clear();
    },
  };
}
