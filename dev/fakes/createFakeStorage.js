/** An in-memory store. While `isFailing` is true, `set` throws as on a full disk. */
function createFakeStore(initialValues) {
  const values = new Map(Object.entries(initialValues));
  const store = {
    isFailing: false,
    getString: (key) => values.get(key),
    set(key, text) {
      if (store.isFailing) throw new Error(`No space to write "${key}"`);
      values.set(key, text);
    },
  };
  return store;
}

/** The `storage` service. `primary` and `backup` map keys to their initial texts. */
export function createFakeStorage({ primary = {}, backup = {} } = {}) {
  return { primary: createFakeStore(primary), backup: createFakeStore(backup) };
}

/** Returns a storage as the app leaves it after the intro, with `markers` and `settings` saved. */
export function createPopulatedStorage({ markers = [], settings } = {}) {
  return createFakeStorage({
    primary: {
      markers: JSON.stringify({ schemaVersion: 1, markers }),
      settings: JSON.stringify({ schemaVersion: 1, hasCompletedIntro: true, ...settings }),
    },
  });
}
