// Builds the preview, serves it on the loopback interface and opens it in Chromium.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { chromium } from "playwright-core";
import createFileServer from "sirv";
import which from "which";

const DEV_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${BROWSER_NAMES} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

function buildPreview(outputDirectory) {
  execFileSync(
    process.execPath,
    [EXPO_CLI, "export", "-p", "web", "--output-dir", outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}

/** Resolves to `{ openPage, close }`. PREVIEW_URL names a running preview to use instead. */
export async function startPreviewBrowser() {
  const executablePath = findChromium();
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "orosimo-preview-"));
  if (!process.env.PREVIEW_URL) buildPreview(outputDirectory);
  const server = http.createServer(createFileServer(outputDirectory)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const baseUrl = process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;
  const browser = await chromium.launch({ executablePath });

  return {
    /** `errors` collects the page's console errors and uncaught exceptions. */
    async openPage(scenario, contextOptions) {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        permissions: ["clipboard-read", "clipboard-write"],
        ...contextOptions,
      });
      const page = await context.newPage();
      const errors = [];
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      page.on("pageerror", (error) => errors.push(error.message));
      await page.goto(`${baseUrl}/?scenario=${scenario}`);
      return { page, errors };
    },

    async close() {
      await browser.close();
      server.close();
      fs.rmSync(outputDirectory, { recursive: true });
    },
  };
}

/** Runs `trigger`, which opens the file picker, and picks `file`: a path or Playwright's payload. */
export async function pickFile(page, trigger, file) {
  const chooserPromise = page.waitForEvent("filechooser");
  await trigger();
  await (await chooserPromise).setFiles(file);
}
