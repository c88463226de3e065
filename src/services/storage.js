import { createMMKV } from "react-native-mmkv";

function createStore(id) {
  // By default, MMKV discards the whole instance after a failed checksum.
  const mmkv = createMMKV({ id, recoveryStrategy: "recover-on-error" });
  return {
    getString: (key) => mmkv.getString(key),
    set: (key, text) => mmkv.set(key, text),
  };
}

/** Each id names a file on users' phones: changing one loses their data. */
export function createStorage() {
  return { primary: createStore("orosimo"), backup: createStore("orosimo-backup") };
}
