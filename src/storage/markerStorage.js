import { createCodedError } from "../formats/codedError";
import { parseMarkerRecords, serializeMarkerRecords } from "./markerRecords";

const MARKERS_KEY = "markers";
const RECOVERY_KEY_PREFIX = "markers.recovery.";

/** A store that throws on read has status "inaccessible": its content is unknown. */
function readStore(store) {
  try {
    const text = store.getString(MARKERS_KEY);
    return { text, ...parseMarkerRecords(text) };
  } catch {
    return { status: "inaccessible", markers: [] };
  }
}

/** Returns `markers`, followed by the markers of `backupMarkers` whose id is missing from it. */
function mergeMarkers(markers, backupMarkers) {
  const ids = new Set(markers.map((marker) => marker.id));
  return markers.concat(backupMarkers.filter((marker) => !ids.has(marker.id)));
}

/** Loads and saves the marker list. No path overwrites data that could not be read. */
export function createMarkerStorage({ primary, backup }) {
  let isReadOnly = false;
  let unpreservedTexts = [];
  let pendingBackupMarkers = null;

  /** Returns the unreadable values that earlier recoveries preserved, oldest first. */
  function readRecoveryTexts() {
    const texts = [];
    for (;;) {
      const text = primary.getString(RECOVERY_KEY_PREFIX + texts.length);
      if (text === undefined) return texts;
      texts.push(text);
    }
  }

  function preserveUnreadableTexts() {
    for (const text of unpreservedTexts) {
      const texts = readRecoveryTexts();
      if (!texts.includes(text)) primary.set(RECOVERY_KEY_PREFIX + texts.length, text);
    }
    unpreservedTexts = [];
  }

  function writeMarkers(markers) {
    preserveUnreadableTexts();
    primary.set(MARKERS_KEY, serializeMarkerRecords(markers));
  }

  function recoverMarkers(stored) {
    const backedUp = readStore(backup);
    if (stored.status === "absent" && backedUp.status === "absent") {
      return { markers: [], issue: null };
    }
    const markers = mergeMarkers(stored.markers, backedUp.markers);
    const statuses = [stored.status, backedUp.status];
    isReadOnly = statuses.includes("newer") || stored.status === "inaccessible";
    if (isReadOnly)
      return { markers, issue: statuses.includes("newer") ? "newer" : "inaccessible" };

    unpreservedTexts = [stored, backedUp]
      .filter(({ status }) => status === "corrupt")
      .map(({ text }) => text);
    try {
      writeMarkers(markers);
    } catch {
      // The stored value is unchanged; the next save or launch repeats the recovery.
    }
    return { markers, issue: "recovered" };
  }

  return {
    /** `issue` is null, "recovered", or one of the read-only states "newer" and "inaccessible". */
    loadMarkers() {
      const stored = readStore(primary);
      if (stored.status !== "intact") return recoverMarkers(stored);
      pendingBackupMarkers = stored.markers;
      return { markers: stored.markers, issue: null };
    },

    /** Throws when the write fails, with code STORAGE_READ_ONLY in a read-only state. */
    saveMarkers(markers) {
      if (isReadOnly) {
        throw createCodedError(
          "STORAGE_READ_ONLY",
          `The value of "${MARKERS_KEY}" must not be overwritten`,
        );
      }
      writeMarkers(markers);
      pendingBackupMarkers = markers;
    },

    /** Copies the last intact load or successful save to the backup store. */
    refreshBackup() {
      if (pendingBackupMarkers === null) return;
      try {
        backup.set(MARKERS_KEY, serializeMarkerRecords(pendingBackupMarkers));
        pendingBackupMarkers = null;
      } catch {
        // The primary store is intact; the next call retries.
      }
    },

    readUnreadableTexts() {
      return isReadOnly ? [] : [...new Set([...readRecoveryTexts(), ...unpreservedTexts])];
    },
  };
}
