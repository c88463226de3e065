import { act, fireEvent, screen } from "@testing-library/react-native";

const CONTROL_ROLES = /^(button|radio|checkbox|tab)$/;
/** Long enough for pending promises, validation and layout, and far below any timeout of the app. */
const SETTLE_DURATION_MS = 50;

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the last visible control with this name: a dialog's, when one is open. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);
}

/** Presses each named control in turn. */
export async function pressControl(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(getControl(name)));
    await advanceTime();
  }
}

export async function longPressControl(name) {
  fireEvent(getControl(name), "longPress");
  await advanceTime();
}

/** `texts` maps field labels to their new text. */
export async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
    await advanceTime();
  }
}

/** `eventName` is "press", "longPress" or "pan". */
export async function sendMapEvent(eventName, position) {
  fireEvent(screen.getByTestId("map"), eventName, position);
  await advanceTime();
}

export function getPin(title) {
  return screen.getAllByTestId("pin").find((pin) => pin.props.accessibilityLabel === title);
}

export async function pressPin(...titles) {
  for (const title of titles) {
    fireEvent.press(getPin(title));
    await advanceTime();
  }
}

export function listPinTitles() {
  return screen.queryAllByTestId("pin").map((pin) => pin.props.accessibilityLabel);
}

/** Returns the titles of the list's rows from top to bottom. */
export function listRowTitles() {
  const getRowIndex = (node) => node.props.index ?? getRowIndex(node.parent);
  return screen
    .queryAllByRole("button", { name: /^Go to / })
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((button) => button.props.accessibilityLabel.replace("Go to ", ""));
}

/** `content` is a string, written as UTF-8, or a Uint8Array. */
export function createSourceFile(fileName, content) {
  return { fileName, readBytes: async () => new Uint8Array(Buffer.from(content)) };
}

export async function pickImportFile(app, fileName, content) {
  app.files.pickFile.mockResolvedValueOnce(createSourceFile(fileName, content));
  await pressControl("Markers", "Import", "Choose a file");
  await advanceTime();
}

/** Returns the name and UTF-8 text of the last file that the app wrote. */
export function readWrittenFile(app) {
  const [{ fileName, bytes }] = app.files.writeCacheFile.mock.lastCall;
  return { fileName, text: Buffer.from(bytes).toString() };
}
