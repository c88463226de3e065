import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const PROJECT_ROOT = fileURLToPath(new URL("../..", import.meta.url));

const EXPO_CLI_PATH = path.join(PROJECT_ROOT, "node_modules/expo/bin/cli");

/** Runs the Expo CLI offline and resolves to its standard output. */
export async function runExpo(args, { cwd, mapsKey = "" }) {
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    GOOGLE_MAPS_API_KEY: mapsKey,
  };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env,
  });
  return stdout;
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "orosimo-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}
