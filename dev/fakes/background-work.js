/** `canStayOnline` true behaves as Android, false as iOS. */
export function createFakeBackgroundWork({ canStayOnline = true } = {}) {
  const backgroundWork = {
    canStayOnline,
    isKeptAlive: false,
    isTaskScheduled: false,
    startKeepAlive: async () => void (backgroundWork.isKeptAlive = true),
    stopKeepAlive: async () => void (backgroundWork.isKeptAlive = false),
    scheduleTask: async () => void (backgroundWork.isTaskScheduled = true),
    cancelTask: async () => void (backgroundWork.isTaskScheduled = false),
  };
  return backgroundWork;
}
