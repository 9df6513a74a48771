const ANDROID_MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** Behaves like AsyncStorage on Android. Set a failure count to make calls fail. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const failureCounts = {read: 0, write: 0};

  function consumeFailure(kind: 'read' | 'write') {
    if (failureCounts[kind] > 0) {
      failureCounts[kind] -= 1;
      throw new Error(`Injected ${kind} failure`);
    }
  }

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (value?.length > ANDROID_MAX_VALUE_LENGTH) {
      throw new Error(`Value of key=${key} exceeds the cursor window`);
    }
    return value;
  }

  const storage = {
    values,
    failureCounts,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => readValue(key),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: key => storage.multiRemove([key]),
    async multiGet(keys) {
      consumeFailure('read');
      return keys.map(key => [key, readValue(key)]);
    },
    async multiSet(entries) {
      consumeFailure('write');
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      consumeFailure('write');
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
}
