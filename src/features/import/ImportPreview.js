import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Card, RowCard } from "../../components/Card";
import { GroupField } from "../../components/GroupField";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { CONTENT_STYLE } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useServices } from "../../context/ServicesContext";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../../formats/limits";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { selectGroupNames, selectMarkers } from "../../redux/markersSlice";
import { countStoredMarkers } from "./countStoredMarkers";
import { EncodingChoice } from "./EncodingChoice";
import { ImportSummary } from "./ImportSummary";
import { PreviewMap } from "./PreviewMap";

const COLLAPSED_SKIPPED_COUNT = 3;
const LISTED_MARKER_COUNT = 10;
const SCROLL_ANCHORING = { disabled: true };

function PreviewNotices({ result: { markers, shortenedCount, table } }) {
  const { t } = useTranslation();
  const storedMarkers = useSelector(selectMarkers);
  const storedCount = useMemo(
    () => countStoredMarkers(markers, storedMarkers),
    [markers, storedMarkers],
  );
  const limits = { titleLimit: MAX_TITLE_LENGTH, noteLimit: MAX_NOTE_LENGTH };
  return (
    <>
      {markers.length === 0 && (
        <Notice
          icon="map-marker-off-outline"
          message={table ? t("import.noPointsInTable") : t("import.noPoints")}
        />
      )}
      {storedCount > 0 && (
        <Notice
          icon="content-duplicate"
          message={t("import.alreadyStored", { count: storedCount })}
        />
      )}
      {shortenedCount > 0 && (
        <Notice
          icon="content-cut"
          message={t("import.shortened", { count: shortenedCount, ...limits })}
        />
      )}
    </>
  );
}

function SkippedRow({ row: { line, code, value } }) {
  const { t } = useTranslation();
  return (
    <View style={[CONTENT_STYLE, styles.skippedRow]}>
      <Card accessible style={styles.skippedCard}>
        <AppText variant="labelLarge">{t("import.line", { line })}</AppText>
        <AppText variant="bodySmall" isSecondary>
          {t(`skipReasons.${code}`, { value })}
        </AppText>
      </Card>
    </View>
  );
}

/** Shows the coordinates in the file's own system, so that they can be compared with it. */
function FirstMarkers({ result: { markers, crs } }) {
  const { t } = useTranslation();
  const remainingCount = markers.length - LISTED_MARKER_COUNT;
  return (
    <>
      <SectionLabel>{t("import.toAddSection")}</SectionLabel>
      <RowCard>
        {markers.slice(0, LISTED_MARKER_COUNT).map((marker, index) => (
          <Row key={index} accessible isWrapping style={styles.markerRow}>
            <AppText variant="labelLarge" style={styles.markerTitle}>
              {marker.title}
            </AppText>
            <AppText variant="bodySmall" isSecondary>
              {formatCoordinates(marker, crs).text}
            </AppText>
          </Row>
        ))}
        {remainingCount > 0 && (
          <AppText isSecondary>{t("import.moreMarkers", { number: remainingCount })}</AppText>
        )}
      </RowCard>
    </>
  );
}

/** A virtualized list of the skipped rows, with the rest of the preview above and below it. */
export function ImportPreview({ groupText, onChangeGroupText, ...summaryProps }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const groupNames = useSelector(selectGroupNames);
  const [isExpanded, setIsExpanded] = useState(false);
  const { result, encodingSamples } = summaryProps.preview;
  const { markers, skipped } = result;
  const hasMarkers = markers.length > 0;

  const header = (
    <View style={[CONTENT_STYLE, styles.header]}>
      <ImportSummary {...summaryProps} />
      {encodingSamples && <EncodingChoice samples={encodingSamples} />}
      <PreviewNotices result={result} />
      {hasMarkers && map.isAvailable && <PreviewMap markers={markers} />}
      {hasMarkers && (
        <GroupField value={groupText} onChange={onChangeGroupText} groupNames={groupNames} />
      )}
      {skipped.length > 0 && <SectionLabel>{t("import.skippedSection")}</SectionLabel>}
    </View>
  );
  const footer = (
    <View style={[CONTENT_STYLE, styles.footer]}>
      {!isExpanded && skipped.length > COLLAPSED_SKIPPED_COUNT && (
        <AppButton
          kind="text"
          label={t("import.showAllSkipped", { number: skipped.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasMarkers && <FirstMarkers result={result} />}
    </View>
  );

  return (
    <FlashList
      data={isExpanded ? skipped : skipped.slice(0, COLLAPSED_SKIPPED_COUNT)}
      renderItem={({ item }) => <SkippedRow row={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  footer: { paddingTop: 8 },
  skippedRow: { paddingVertical: 4 },
  skippedCard: { gap: 0, paddingVertical: 10 },
  markerRow: { justifyContent: "space-between", rowGap: 0 },
  markerTitle: { flexShrink: 1 },
});
