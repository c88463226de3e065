import { fileContents, resetFileSystem } from "expo-file-system";
import { Linking } from "react-native";

import { createFiles } from "../../src/services/files";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));

const BYTES = Uint8Array.of(1, 2, 3);
const CONTAINER_PATH = "var/mobile/Containers/Data/Application/APP";
const CONTENT_URI = "content://com.example.mail/attachments/points.kml";

const urlListeners = new Set();
const onFile = jest.fn();
let files;

const flushPromises = () => new Promise(setImmediate);
const emitUrl = (url) => urlListeners.forEach((listener) => listener({ url }));

/** Opens `url` in the running app and returns the source file that it delivers. */
function openFile(url) {
  fileContents.set(url, BYTES);
  files.subscribeToIncomingFiles(onFile);
  emitUrl(url);
  return onFile.mock.lastCall[0];
}

beforeEach(() => {
  resetFileSystem();
  urlListeners.clear();
  onFile.mockClear();
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null);
  jest.spyOn(Linking, "addEventListener").mockImplementation((type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  files = createFiles();
});

describe("launch", () => {
  test("delivers nothing after a normal launch", async () => {
    files.subscribeToIncomingFiles(onFile);
    await flushPromises();
    expect(onFile).not.toHaveBeenCalled();
  });

  test("delivers the launch file once, however often the app subscribes", async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URI);
    const unsubscribe = files.subscribeToIncomingFiles(onFile);
    await flushPromises();
    unsubscribe();
    files.subscribeToIncomingFiles(onFile);
    await flushPromises();
    expect(onFile.mock.calls).toMatchObject([[{ fileName: "points.kml" }]]);
  });

  test("keeps the launch file for the next subscriber when the first leaves at once", async () => {
    Linking.getInitialURL.mockResolvedValue(CONTENT_URI);
    files.subscribeToIncomingFiles(jest.fn())();
    files.subscribeToIncomingFiles(onFile);
    await flushPromises();
    expect(onFile).toHaveBeenCalledTimes(1);
  });
});

describe("while running", () => {
  test("delivers a readable file", async () => {
    expect(await openFile(CONTENT_URI).readBytes()).toEqual(BYTES);
  });

  test("ignores a URL that is not a file", () => {
    files.subscribeToIncomingFiles(onFile);
    emitUrl("exp+orosimo://expo-development-client/?url=file://x");
    expect(onFile).not.toHaveBeenCalled();
  });

  test("delivers nothing after unsubscribing", () => {
    files.subscribeToIncomingFiles(onFile)();
    emitUrl(CONTENT_URI);
    expect(onFile).not.toHaveBeenCalled();
  });
});

test.each([
  [`file:///${CONTAINER_PATH}/Documents/Inbox/%CE%9A1%20list.csv`, "Κ1 list.csv"],
  ["content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa.gpx", "a.gpx"],
  ["content://com.android.externalstorage.documents/document/primary%3Aa.gpx", "a.gpx"],
  ["content://com.android.providers.downloads.documents/document/msf%3A1234", ""],
  ["content://com.example.mail/messages/17/attachments/0.1", ""],
])("names the file at %s %j", (url, fileName) => {
  expect(openFile(url).fileName).toBe(fileName);
});

describe("after reading", () => {
  test.each([
    `file:///${CONTAINER_PATH}/Documents/Inbox/a.kml`,
    `file:///private/${CONTAINER_PATH}/Documents/Inbox/a.kml`,
    `file:///private/${CONTAINER_PATH}/tmp/app.orosimo-Inbox/a.kml`,
  ])("deletes the Inbox copy %s", async (url) => {
    await openFile(url).readBytes();
    expect(fileContents.has(url)).toBe(false);
  });

  test.each([
    "content://com.example.files/Documents/Inbox/a.kml",
    "file:///private/var/mobile/Library/Mobile%20Documents/Documents/Inbox/a.kml",
    `file:///${CONTAINER_PATH}/Documents/mmkv/orosimo`,
  ])("keeps the original %s", async (url) => {
    await openFile(url).readBytes();
    expect(fileContents.has(url)).toBe(true);
  });
});
