import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { AppDialog } from "../../components/AppDialog";
import { OptionCard } from "../../components/OptionCard";
import { useMapNavigation } from "../../hooks/useMapNavigation";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { useSetting } from "../../hooks/useSettings";
import { renameGroup } from "../../redux/markerThunks";
import { setGroupHidden } from "../../redux/settingsSlice";
import { GroupNameDialog } from "./GroupNameDialog";

export function GroupMenu({ groupName, markers, onRenamed, onExport, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showMarkers } = useMapNavigation();
  const { writeMarkers, deleteWithUndo } = useMarkerActions();
  const isHidden = useSetting("hiddenGroupNames").includes(groupName);
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndRun(action) {
    onClose();
    action();
  }

  function showGroup() {
    dispatch(setGroupHidden(groupName, false));
    showMarkers(markers);
  }

  function applyName(newName) {
    if (!writeMarkers(renameGroup(groupName, newName))) return;
    onRenamed(newName);
    onClose();
  }

  if (isRenaming) {
    return (
      <GroupNameDialog isRenaming initialName={groupName} onSubmit={applyName} onClose={onClose} />
    );
  }
  return (
    <AppDialog
      title={groupName}
      subtitle={t("markers.count", { count: markers.length })}
      onDismiss={onClose}
    >
      <OptionCard
        icon="fit-to-screen-outline"
        title={t("groups.show")}
        onPress={() => closeAndRun(showGroup)}
      />
      <OptionCard
        icon={isHidden ? "eye-outline" : "eye-off-outline"}
        title={isHidden ? t("groups.unhide") : t("groups.hide")}
        onPress={() => closeAndRun(() => dispatch(setGroupHidden(groupName, !isHidden)))}
      />
      <OptionCard
        icon="pencil-outline"
        title={t("groups.rename")}
        onPress={() => setIsRenaming(true)}
      />
      <OptionCard
        icon="tray-arrow-up"
        title={t("groups.export")}
        onPress={() => closeAndRun(onExport)}
      />
      <OptionCard
        icon="trash-can-outline"
        tone="error"
        title={t("groups.delete")}
        caption={t("groups.deleteCaption", { count: markers.length })}
        onPress={() => closeAndRun(() => deleteWithUndo(markers))}
      />
    </AppDialog>
  );
}
