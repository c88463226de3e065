import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";

/**
 * Returns a function that writes a file and opens the share sheet, or shows a toast on failure.
 * `createContent` returns `{ bytes, extension, mimeType }`, or a promise of it.
 */
export function useShareFile() {
  const { t } = useTranslation();
  const { files, share } = useServices();
  const { showToast } = useToast();

  async function writeAndShare(baseName, createContent) {
    const { bytes, extension, mimeType } = await createContent();
    const fileName = `${baseName}.${extension}`;
    const uri = await files.writeCacheFile({ fileName, bytes });
    await share.shareFile({ uri, mimeType, title: fileName });
  }

  return (baseName, createContent) =>
    writeAndShare(baseName, createContent).catch(({ code }) =>
      showToast(code === "SHARING_UNAVAILABLE" ? t("share.unavailable") : t("export.writeFailed")),
    );
}
