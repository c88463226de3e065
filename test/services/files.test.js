import { getDocumentAsync } from "expo-document-picker";
import { File, fileContents, Paths, resetFileSystem } from "expo-file-system";

import { createFiles } from "../../src/services/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));

const TEN_MEGABYTES = 10 * 1024 * 1024;
const HOUR_MS = 60 * 60 * 1000;
/** "Κ1" in Windows-1253, which is not valid UTF-8. */
const BYTES = Uint8Array.of(0xca, 0x31);
const COPY_URI = `${Paths.cache.uri}DocumentPicker/6f1c.csv`;

const files = createFiles();

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
});

describe("pickFile", () => {
  function pickFileWith(bytes) {
    fileContents.set(COPY_URI, bytes);
    const asset = { uri: COPY_URI, name: "Κορυφές.csv", size: null };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    return files.pickFile();
  }

  test("offers files of every type", async () => {
    await pickFileWith(BYTES);
    expect(getDocumentAsync.mock.lastCall[0].type).toBe("*/*");
  });

  test("resolves to null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  test("reports the original name, not that of the copy", async () => {
    expect((await pickFileWith(BYTES)).fileName).toBe("Κορυφές.csv");
  });

  test("reads the bytes without decoding them", async () => {
    const sourceFile = await pickFileWith(BYTES);
    expect(await sourceFile.readBytes()).toEqual(BYTES);
  });

  test("deletes the copy after reading", async () => {
    await (await pickFileWith(BYTES)).readBytes();
    expect(fileContents.has(COPY_URI)).toBe(false);
  });

  test("reads a file of exactly 10 MB", async () => {
    const sourceFile = await pickFileWith(new Uint8Array(TEN_MEGABYTES));
    expect((await sourceFile.readBytes()).length).toBe(TEN_MEGABYTES);
  });

  test("rejects a larger file before reading it", async () => {
    const readSpy = jest.spyOn(File.prototype, "bytes");
    const sourceFile = await pickFileWith(new Uint8Array(TEN_MEGABYTES + 1));
    await expect(sourceFile.readBytes()).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
    expect(readSpy).not.toHaveBeenCalled();
  });

  test("deletes the copy of a rejected file", async () => {
    const sourceFile = await pickFileWith(new Uint8Array(TEN_MEGABYTES + 1));
    await sourceFile.readBytes().catch(() => {});
    expect(fileContents.has(COPY_URI)).toBe(false);
  });

  test("rejects with the read error, not the delete error, when the copy is missing", async () => {
    const sourceFile = await pickFileWith(BYTES);
    fileContents.clear();
    await expect(sourceFile.readBytes()).rejects.toThrow("Unable to read");
  });
});

describe("writeCacheFile", () => {
  const writeMarkers = (bytes = BYTES) => files.writeCacheFile({ fileName: "markers.csv", bytes });

  test("writes the bytes", async () => {
    expect(fileContents.get(await writeMarkers())).toEqual(BYTES);
  });

  test("writes into the cache, under the given name", async () => {
    expect(await writeMarkers()).toMatch(new RegExp(`^${Paths.cache.uri}.*/markers\\.csv$`));
  });

  test("keeps a recent file of the same name, which another app may be reading", async () => {
    const firstUri = await writeMarkers();
    jest.advanceTimersByTime(23 * HOUR_MS);
    await writeMarkers(Uint8Array.of(1));
    expect(fileContents.get(firstUri)).toEqual(BYTES);
  });

  test("deletes files older than a day", async () => {
    await writeMarkers();
    jest.advanceTimersByTime(25 * HOUR_MS);
    const secondUri = await writeMarkers();
    expect([...fileContents.keys()]).toEqual([secondUri]);
  });

  test("rejects when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    await expect(writeMarkers()).rejects.toThrow("No space left");
  });
});
