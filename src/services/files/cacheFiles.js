import { Directory, File, Paths } from "expo-file-system";

/** The app that receives a shared file may read it long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/**
 * Writes a file for sharing and returns its URI. Each file gets a directory named after its
 * creation time, so that it never overwrites an earlier file with the same `fileName`.
 */
export function writeCacheFile(fileName, content, writeOptions = {}) {
  const nowMs = Date.now();
  const outgoingDirectory = new Directory(Paths.cache, "outgoing");
  const directory = new Directory(outgoingDirectory, String(nowMs));
  directory.create({ intermediates: true, idempotent: true });

  outgoingDirectory
    .list()
    .filter((entry) => nowMs - Number(entry.name) > RETENTION_MS)
    .forEach((entry) => entry.delete());

  const file = new File(directory, fileName);
  file.write(content, writeOptions);
  return file.uri;
}
