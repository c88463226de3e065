import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { EmptyState } from "../../components/EmptyState";
import { parseGroupName } from "../../components/GroupField";
import { Notice } from "../../components/Notice";
import { ClosableHeader, FooterBar, Screen, ScrollContent } from "../../components/Screen";
import { MAX_FILE_BYTES, MAX_GROUP_NAME_LENGTH, MAX_MARKERS_PER_FILE } from "../../formats/limits";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { addMarkers, deleteMarkers } from "../../redux/markerThunks";
import { EncodingChoice } from "./EncodingChoice";
import { ImportPreview } from "./ImportPreview";
import { useImportSource } from "./ImportSourceContext";
import { ImportSourceDialog } from "./ImportSourceDialog";
import { usePreview } from "./usePreview";

const REFUSAL_CODES = [
  "FILE_TOO_LARGE",
  "TOO_MANY_MARKERS",
  "MALFORMED_FILE",
  "UNSUPPORTED_FORMAT",
];

function proposeGroupName(fileName) {
  return fileName.replace(/\.\w{1,7}$/, "").slice(0, MAX_GROUP_NAME_LENGTH);
}

function describeRefusal(t, { code, line }) {
  const message = t(`import.errors.${REFUSAL_CODES.includes(code) ? code : "READ_FAILED"}`, {
    megabytes: MAX_FILE_BYTES / 2 ** 20,
    limit: MAX_MARKERS_PER_FILE,
  });
  return line ? `${message} ${t("import.errorLine", { line })}` : message;
}

function Refusal({ displayName, preview }) {
  const { t } = useTranslation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  return (
    <ScrollContent>
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title={t("import.refused", { name: displayName })}
        message={describeRefusal(t, preview.error)}
      >
        <AppButton label={t("import.chooseAnother")} onPress={() => setIsChoosingSource(true)} />
      </EmptyState>
      {preview.encodingSamples && <EncodingChoice samples={preview.encodingSamples} />}
      {isChoosingSource && <ImportSourceDialog onClose={() => setIsChoosingSource(false)} />}
    </ScrollContent>
  );
}

function SourceImport({ source, navigation }) {
  const { t } = useTranslation();
  const { attemptWrite, offerUndo } = useMarkerActions();
  const [overrides, setOverrides] = useState({});
  const [groupText, setGroupText] = useState(() => proposeGroupName(source.fileName));
  const [saveErrorMessage, setSaveErrorMessage] = useState();
  const isSavedRef = useRef(false);
  const { preview, isCurrent, progress } = usePreview(source, overrides);
  const displayName = source.fileName || t("import.unnamedSource");

  function confirmImport() {
    // A second tap during the closing animation must not add the markers again.
    if (isSavedRef.current) return;
    const groupName = parseGroupName(groupText);
    const { markers, skipped } = preview.result;
    const { result, errorMessage } = attemptWrite(
      addMarkers(markers, { origin: "import", groupName }),
    );
    setSaveErrorMessage(errorMessage);
    if (errorMessage) return;

    isSavedRef.current = true;
    offerUndo(
      t("import.done", { added: result.length, skipped: skipped.length }),
      deleteMarkers(result.map((marker) => marker.id)),
    );
    // Closing first leaves no preview to confirm twice if an editor below blocks the navigation.
    navigation.goBack();
    const params = { groupFilter: groupName ?? null };
    navigation.navigate("Tabs", { screen: "Markers", params }, { pop: true });
  }

  if (!preview) {
    return (
      <EmptyState icon="file-search-outline" title={t("import.reading")} message={displayName}>
        <View style={styles.progress}>
          <ProgressBar
            animatedValue={progress}
            aria-label={t("import.reading")}
            style={styles.bar}
          />
        </View>
        <AppButton kind="text" label={t("common.cancel")} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (preview.error) return <Refusal displayName={displayName} preview={preview} />;

  const markerCount = preview.result.markers.length;
  return (
    <>
      <ImportPreview
        displayName={displayName}
        preview={preview}
        overrides={overrides}
        onChangeOverrides={setOverrides}
        groupText={groupText}
        onChangeGroupText={setGroupText}
      />
      <FooterBar>
        {saveErrorMessage && (
          <Notice tone="error" icon="alert-circle-outline" message={saveErrorMessage} />
        )}
        <AppButton
          label={
            markerCount > 0 ? t("import.confirm", { count: markerCount }) : t("import.nothingToAdd")
          }
          isDisabled={markerCount === 0}
          isBusy={!isCurrent}
          onPress={confirmImport}
        />
      </FooterBar>
    </>
  );
}

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { source, closeSource } = useImportSource();
  useEffect(() => closeSource, [closeSource]);

  return (
    <Screen>
      <ClosableHeader title={t("import.title")} onClose={navigation.goBack} />
      {source && <SourceImport key={source.id} source={source} navigation={navigation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 8 },
  bar: { height: 8, borderRadius: 4 },
});
