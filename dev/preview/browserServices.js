// Services that the browser itself can provide.

export function createBrowserStorage() {
  const createStore = (prefix) => ({
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => localStorage.setItem(prefix + key, text),
  });
  return { primary: createStore("primary."), backup: createStore("backup.") };
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const [file] = input.files;
      resolve({
        fileName: file.name,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

export const BROWSER_FILES = {
  pickFile,
  subscribeToIncomingFiles: () => () => {},
  writeCacheFile: async ({ bytes }) => URL.createObjectURL(new Blob([bytes])),
};

/** A file is downloaded, and a message is shown in an alert. */
export const BROWSER_SHARE = {
  async shareFile({ uri, title }) {
    Object.assign(document.createElement("a"), { href: uri, download: title }).click();
  },
  shareMessage: async ({ message }) => window.alert(message),
};

export const BROWSER_CLIPBOARD = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

export const BROWSER_LOCALE = {
  getLanguageCodes: () => navigator.languages.map((tag) => tag.split("-")[0]),
};
