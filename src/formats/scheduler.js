import { createCodedError } from "./codedError";

/** A timer costs about one frame on a phone, so work yields by elapsed time, not by step. */
const TIME_SLICE_MS = 20;
const BATCH_SIZE = 100;

/** Splits long work into time slices, and reports progress and cancellation between them. */
export function createScheduler({ onProgress, signal } = {}) {
  let sliceStartMs = Date.now();
  let reportedFraction = 0;

  /** Await this after each step of a few milliseconds. `fraction` is the progress, 0 to 1. */
  async function yieldIfDue(fraction = 0) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      reportedFraction = Math.max(reportedFraction, fraction);
      onProgress?.(reportedFraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw createCodedError("CANCELLED", "signal was aborted");
  }

  /** Like `items.map(callback)`, in time slices. */
  async function mapItems(items, callback) {
    const results = [];
    for (let index = 0; index < items.length; index += 1) {
      results.push(callback(items[index], index));
      if (index % BATCH_SIZE === 0) await yieldIfDue(index / items.length);
    }
    return results;
  }

  return { yieldIfDue, mapItems };
}
