import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { AppIconButton } from "../../components/AppIconButton";
import { ChipScroller, ChoiceChip } from "../../components/ChoiceChip";
import { Fill, Row } from "../../components/Row";
import { useSetting } from "../../hooks/useSettings";
import { selectGroupNames, selectMarkers } from "../../redux/markersSlice";
import { GroupMenu } from "./GroupMenu";

/** The filter chips, and the menu of the chosen group. */
export function GroupBar({ groupFilter, groupMarkers, onChangeFilter, onExport }) {
  const { t } = useTranslation();
  const groupNames = useSelector(selectGroupNames);
  const markers = useSelector(selectMarkers);
  const hiddenGroupNames = useSetting("hiddenGroupNames");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (groupNames.length === 0) return null;

  const hasUngroupedMarkers = markers.some((marker) => marker.groupName === undefined);
  const chips = [
    { filter: null, label: t("groups.all") },
    ...groupNames.map((name) => ({ filter: name, label: name })),
    ...(hasUngroupedMarkers ? [{ filter: "", label: t("groups.none") }] : []),
  ];

  return (
    <Row>
      <Fill>
        <ChipScroller>
          {chips.map(({ filter, label }) => (
            <ChoiceChip
              key={JSON.stringify(filter)}
              label={label}
              icon={hiddenGroupNames.includes(filter) ? "eye-off-outline" : undefined}
              isSelected={filter === groupFilter}
              onPress={() => onChangeFilter(filter)}
            />
          ))}
        </ChipScroller>
      </Fill>
      {groupFilter ? (
        <AppIconButton
          icon="folder-cog-outline"
          label={t("groups.menu")}
          onPress={() => setIsMenuOpen(true)}
        />
      ) : null}
      {isMenuOpen && groupFilter ? (
        <GroupMenu
          groupName={groupFilter}
          markers={groupMarkers}
          onRenamed={onChangeFilter}
          onExport={onExport}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </Row>
  );
}
