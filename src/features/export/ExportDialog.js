import { format as formatDate } from "date-fns/format";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "../../components/AppDialog";
import { Notice } from "../../components/Notice";
import { OptionCard } from "../../components/OptionCard";
import { countOmittedMarkers, serializeMarkers } from "../../formats/serializeMarkers";
import { useShareFile } from "./useShareFile";

const FORMAT_ICONS = {
  kml: "earth",
  csv: "file-delimited-outline",
  egsa87Csv: "file-table-outline",
  dxf: "vector-square",
  gpx: "hiking",
  geojson: "code-braces",
};
const FORMATS = Object.keys(FORMAT_ICONS);

/** `scopeName` names the group that `markers` came from, if any. */
export function ExportDialog({ markers, scopeName, onClose }) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const [activeFormat, setActiveFormat] = useState(null);
  const omittedCounts = useMemo(
    () => FORMATS.map((format) => countOmittedMarkers({ markers, format })),
    [markers],
  );
  const outsideCount = Math.max(...omittedCounts);

  async function exportMarkers(format) {
    setActiveFormat(format);
    const baseName = `markers-${formatDate(new Date(), "yyyyMMdd-HHmm")}`;
    await shareFile(baseName, () => serializeMarkers({ markers, format }));
    onClose();
  }

  return (
    <AppDialog
      title={t("export.title")}
      subtitle={[scopeName, t("markers.count", { count: markers.length })]
        .filter(Boolean)
        .join(" · ")}
      onDismiss={onClose}
    >
      {outsideCount > 0 && (
        <Notice icon="earth-off" message={t("export.outsideGreece", { count: outsideCount })} />
      )}
      {FORMATS.map((format, index) => (
        <OptionCard
          key={format}
          icon={FORMAT_ICONS[format]}
          title={t(`export.formats.${format}.title`)}
          caption={t(`export.formats.${format}.caption`)}
          isBusy={format === activeFormat}
          isDisabled={activeFormat !== null || omittedCounts[index] === markers.length}
          onPress={() => exportMarkers(format)}
        />
      ))}
    </AppDialog>
  );
}
