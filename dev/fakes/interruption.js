const WRITE_METHODS_BY_SERVICE = {
  secureStore: ['setItem', 'deleteItem'],
  database: ['commit', 'clear'],
  lightningDatabase: ['commit', 'clear'],
  cacheStorage: ['setItem', 'removeItem', 'clear'],
  files: ['clear'],
};

/**
 * `services` for a process that is killed after `writeCount` storage writes: later writes reject
 * and reach no store. The original `services` are what the next launch finds.
 */
export function interruptAfterWrites(services, writeCount) {
  const interruptedServices = { ...services };
  let attemptedWriteCount = 0;
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS_BY_SERVICE)) {
    const service = services[serviceName];
    interruptedServices[serviceName] = { ...service };
    for (const methodName of methodNames) {
      interruptedServices[serviceName][methodName] = async (...parameters) => {
        attemptedWriteCount += 1;
        if (attemptedWriteCount > writeCount) throw new Error('the process was killed');
        return service[methodName](...parameters);
      };
    }
  }
  return { services: interruptedServices, wasInterrupted: () => attemptedWriteCount > writeCount };
}
