import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSetting } from "../../hooks/useSettings";
import { loadPreview } from "./loadPreview";

/**
 * Parses `source` again whenever `overrides` or the encoding changes, and cancels on unmount.
 * `preview` is null until the first outcome; `isCurrent` is false while a newer one is pending.
 */
export function usePreview(source, overrides) {
  const { t } = useTranslation();
  const legacyEncoding = useSetting("legacyEncoding");
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    loadPreview(source, legacyEncoding, {
      overrides,
      signal: controller.signal,
      onProgress: setProgress,
      formatDefaultTitle: createDefaultTitleFormatter(t),
    }).then((outcome) => {
      if (!controller.signal.aborted) setPreview({ ...outcome, overrides, legacyEncoding });
    });
    return () => controller.abort();
  }, [source, overrides, legacyEncoding, t]);

  const isCurrent = preview?.overrides === overrides && preview.legacyEncoding === legacyEncoding;
  return { preview, isCurrent, progress };
}

/** Translates once, because a file can have 5,000 untitled points. */
function createDefaultTitleFormatter(t) {
  const prefix = t("import.defaultTitle");
  return (number) => `${prefix} ${number}`;
}
