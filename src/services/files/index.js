import { getDocumentAsync } from "expo-document-picker";

import { writeCacheFile } from "./cacheFiles";
import { createIncomingFileSubscriber } from "./incomingFiles";
import { createSourceFile } from "./sourceFile";

async function pickFile() {
  // A MIME filter would disable CSV and GPX files, whose types differ between providers.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }
  const [asset] = result.assets;
  return createSourceFile({ uri: asset.uri, fileName: asset.name, isCopy: true });
}

export function createFiles() {
  return {
    pickFile,
    subscribeToIncomingFiles: createIncomingFileSubscriber(),
    writeCacheFile: async ({ fileName, bytes }) => writeCacheFile(fileName, bytes),
  };
}
