import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { useMapNavigation } from "../../hooks/useMapNavigation";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { useSetting } from "../../hooks/useSettings";
import { MarkerListItem } from "./MarkerListItem";

/** A marker added at the top must appear, not be scrolled out of view. */
const SCROLL_ANCHORING = { disabled: true };

/** The list returns to its top when `viewKey` or the sort order changes. */
export function MarkerList({ markers, selection: { selectedIds, toggleMarker }, viewKey }) {
  const navigation = useNavigation();
  const { showMarker } = useMapNavigation();
  const { deleteWithUndo } = useMarkerActions();
  const sortOrder = useSetting("sortOrder");
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey, sortOrder]);

  const actions = {
    toggle: toggleMarker,
    goTo: showMarker,
    edit: ({ id }) => navigation.navigate("Editor", { markerId: id }),
    stakeOut: ({ id }) => navigation.navigate("Stakeout", { markerId: id }),
    delete: (marker) => deleteWithUndo([marker]),
  };

  return (
    <FlashList
      ref={listRef}
      data={markers}
      keyExtractor={(marker) => marker.id}
      renderItem={({ item }) => (
        <MarkerListItem marker={item} isSelected={selectedIds?.has(item.id)} actions={actions} />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the add button.
  content: { paddingTop: 4, paddingBottom: 84 },
});
