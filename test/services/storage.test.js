import { createMMKV } from "react-native-mmkv";

import { createStorage } from "../../src/services/storage";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

let valuesById;

beforeEach(() => {
  valuesById = {};
  createMMKV.mockReset().mockImplementation(({ id }) => {
    const values = (valuesById[id] ??= new Map());
    return {
      getString: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
    };
  });
});

test("keeps the instance ids that installed apps use", () => {
  createStorage();
  expect(Object.keys(valuesById)).toEqual(["orosimo", "orosimo-backup"]);
});

test("recovers both instances after a failed checksum", () => {
  createStorage();
  const strategies = createMMKV.mock.calls.map(([options]) => options.recoveryStrategy);
  expect(strategies).toEqual(["recover-on-error", "recover-on-error"]);
});

test("reads a value after a restart", () => {
  createStorage().primary.set("markers", "[]");
  expect(createStorage().primary.getString("markers")).toBe("[]");
});

test("keeps the backup separate from the primary store", () => {
  const { primary, backup } = createStorage();
  primary.set("markers", "[]");
  expect(backup.getString("markers")).toBeUndefined();
});

test("throws when a write fails", () => {
  createMMKV.mockReturnValue({
    set() {
      throw new Error("Failed to set value");
    },
  });
  expect(() => createStorage().primary.set("markers", "[]")).toThrow("Failed to set value");
});
