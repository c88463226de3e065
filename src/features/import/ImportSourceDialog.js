import { strToU8 } from "fflate";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "../../components/AppDialog";
import { OptionCard } from "../../components/OptionCard";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { useImportSource } from "./ImportSourceContext";

export function ImportSourceDialog({ onClose }) {
  const { t } = useTranslation();
  const { files, clipboard } = useServices();
  const { showToast } = useToast();
  const { openSource } = useImportSource();
  const [isBusy, setIsBusy] = useState(false);

  async function readClipboard() {
    const text = await clipboard.getText();
    if (text.trim() !== "") return { fileName: "", readBytes: async () => strToU8(text) };
    showToast(t("import.clipboardEmpty"));
    return null;
  }

  /** `getSourceFile` resolves to null when there is nothing to import. */
  async function chooseSource(getSourceFile) {
    setIsBusy(true);
    const sourceFile = await getSourceFile().catch(() => showToast(t("import.errors.READ_FAILED")));
    setIsBusy(false);
    if (!sourceFile) return;
    onClose();
    openSource(sourceFile);
  }

  return (
    <AppDialog title={t("import.title")} onDismiss={onClose}>
      <OptionCard
        icon="file-outline"
        title={t("import.pickFile")}
        caption={t("import.pickFileCaption")}
        isDisabled={isBusy}
        onPress={() => chooseSource(files.pickFile)}
      />
      <OptionCard
        icon="content-paste"
        title={t("import.paste")}
        caption={t("import.pasteCaption")}
        isDisabled={isBusy}
        onPress={() => chooseSource(readClipboard)}
      />
    </AppDialog>
  );
}
