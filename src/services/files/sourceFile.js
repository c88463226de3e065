import { File } from "expo-file-system";

import { createCodedError } from "../../formats/codedError";
import { MAX_FILE_BYTES } from "../../formats/limits";

function deleteCopy(file) {
  try {
    file.delete();
  } catch {
    // A leftover copy must not fail the import, nor replace the error of a failed read.
  }
}

/** `isCopy` is true for a copy that the app owns; it is deleted after the read. */
export function createSourceFile({ uri, fileName, isCopy }) {
  async function readBytes() {
    const file = new File(uri);
    try {
      const sizeBytes = file.size;
      if (sizeBytes > MAX_FILE_BYTES) {
        const message = `File size ${sizeBytes} exceeds ${MAX_FILE_BYTES} bytes`;
        throw createCodedError("FILE_TOO_LARGE", message);
      }
      return await file.bytes();
    } finally {
      if (isCopy) {
        deleteCopy(file);
      }
    }
  }

  return { fileName, readBytes };
}
