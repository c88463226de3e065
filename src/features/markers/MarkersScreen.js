import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB, useTheme } from "react-native-paper";

import { AppButton } from "../../components/AppButton";
import { EmptyState } from "../../components/EmptyState";
import { Fill } from "../../components/Row";
import { CONTENT_STYLE, Screen, ScrollContent } from "../../components/Screen";
import { useCurrentToast, useToast } from "../../context/ToastContext";
import { ExportDialog } from "../export/ExportDialog";
import { ImportSourceDialog } from "../import/ImportSourceDialog";
import { StorageNotice } from "../recovery/StorageNotice";
import { GroupBar } from "./GroupBar";
import { MarkerList } from "./MarkerList";
import { ListHeader, SelectionHeader } from "./MarkersHeader";
import { SearchBar } from "./SearchBar";
import { SelectionBar } from "./SelectionBar";
import { useMarkerList } from "./useMarkerList";
import { useSelection } from "./useSelection";

function AddButton({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasToast = useCurrentToast() !== null;
  return (
    <FAB
      icon="plus"
      accessibilityLabel={t("markers.add")}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.addButton, hasToast && styles.aboveToast, { backgroundColor: colors.primary }]}
    />
  );
}

export function MarkersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // The group filter is a route parameter, so that an import can show its own group.
  const requestedGroupFilter = route.params?.groupFilter ?? null;
  const [query, setQuery] = useState("");
  const { markers, groupFilter, groupMarkers, listedMarkers, resampleOrigin } = useMarkerList(
    requestedGroupFilter,
    query,
  );
  const selection = useSelection(markers);
  const [isChoosingImport, setIsChoosingImport] = useState(false);
  /** The props of the export dialog, or null while it is closed. */
  const [exportScope, setExportScope] = useState(null);
  const isSelecting = selection.selectedIds !== null;

  function startImport() {
    // A search would hide the imported markers.
    setQuery("");
    setIsChoosingImport(true);
  }

  /** Ignores the filters: a user who exports as a backup must get every marker. */
  function exportAll() {
    if (markers.length === 0) showToast(t("export.empty"));
    else setExportScope({ markers });
  }

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader selection={selection} listedMarkers={listedMarkers} />
      ) : (
        <ListHeader markerCount={markers.length} onImport={startImport} onExport={exportAll} />
      )}
      <View style={[CONTENT_STYLE, styles.controls]}>
        <StorageNotice />
        {markers.length > 0 && (
          <>
            <SearchBar query={query} onChangeQuery={setQuery} onSort={resampleOrigin} />
            <GroupBar
              groupFilter={groupFilter}
              groupMarkers={groupMarkers}
              onChangeFilter={(filter) => navigation.setParams({ groupFilter: filter })}
              onExport={() => setExportScope({ markers: groupMarkers, scopeName: groupFilter })}
            />
          </>
        )}
      </View>
      <Fill>
        {listedMarkers.length > 0 ? (
          <MarkerList
            markers={listedMarkers}
            selection={selection}
            viewKey={`${groupFilter}/${query}`}
          />
        ) : (
          <ScrollContent>
            {markers.length === 0 ? (
              <EmptyState icon="map-marker-plus-outline" message={t("markers.empty")}>
                <AppButton
                  icon="tray-arrow-down"
                  label={t("markers.importList")}
                  onPress={startImport}
                />
              </EmptyState>
            ) : (
              <EmptyState icon="magnify-close" message={t("markers.noMatch", { query })}>
                <AppButton label={t("markers.showAll")} onPress={() => setQuery("")} />
              </EmptyState>
            )}
            <View style={styles.addButtonClearance} />
          </ScrollContent>
        )}
        {!isSelecting && <AddButton onPress={() => navigation.navigate("Editor")} />}
      </Fill>
      {isSelecting && (
        <SelectionBar
          selection={selection}
          onExport={() => setExportScope({ markers: selection.selectedMarkers })}
        />
      )}
      {isChoosingImport && <ImportSourceDialog onClose={() => setIsChoosingImport(false)} />}
      {exportScope && <ExportDialog {...exportScope} onClose={() => setExportScope(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingTop: 12, paddingBottom: 0 },
  addButton: { position: "absolute", right: 16, bottom: 16 },
  addButtonClearance: { height: 44 },
  aboveToast: { bottom: 84 },
});
