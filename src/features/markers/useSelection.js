import { useMemo, useState } from "react";

import { useBackButton } from "../../hooks/useBackButton";

/** The list's multiple selection. `selectedMarkers` is in the order of selecting. */
export function useSelection(markers) {
  /** A Set of ids, or null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState(null);
  const selectedMarkers = useMemo(() => {
    if (!selectedIds) return [];
    const markersById = new Map();
    for (const marker of markers) {
      if (selectedIds.has(marker.id)) markersById.set(marker.id, marker);
    }
    return [...selectedIds].map((id) => markersById.get(id)).filter(Boolean);
  }, [markers, selectedIds]);

  function toggleMarker({ id }) {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  function replaceSelection(nextMarkers) {
    setSelectedIds(new Set(nextMarkers.map((marker) => marker.id)));
  }

  function endSelection() {
    setSelectedIds(null);
  }

  useBackButton(selectedIds !== null, endSelection);

  return { selectedIds, selectedMarkers, toggleMarker, replaceSelection, endSelection };
}
