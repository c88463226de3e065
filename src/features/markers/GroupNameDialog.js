import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { GroupField, parseGroupName } from "../../components/GroupField";
import { selectGroupNames } from "../../redux/markersSlice";

/** Owns the text inside the portal, which renders one pass late and would move the caret. */
function GroupNameForm({ isRenaming, initialName, onSubmit }) {
  const { t } = useTranslation();
  const groupNames = useSelector(selectGroupNames);
  const [text, setText] = useState(initialName);
  const groupName = parseGroupName(text);
  const isTaken = isRenaming && groupName !== initialName && groupNames.includes(groupName);
  const moveLabel = groupName ? t("selection.move") : t("groups.removeFromGroup");
  return (
    <>
      <GroupField
        value={text}
        onChange={setText}
        groupNames={isRenaming ? [] : groupNames}
        errorMessage={isTaken ? t("groups.nameTaken") : undefined}
        autoFocus={isRenaming || groupNames.length === 0}
      />
      <AppButton
        kind={groupName ? "filled" : "tonal"}
        label={isRenaming ? t("common.save") : moveLabel}
        isDisabled={isRenaming && (!groupName || isTaken)}
        onPress={() => onSubmit(groupName)}
      />
    </>
  );
}

/** Asks for a group's new name, or for the group to move to, where no name means no group. */
export function GroupNameDialog({ isRenaming = false, initialName = "", onSubmit, onClose }) {
  const { t } = useTranslation();
  return (
    <AppDialog title={isRenaming ? t("groups.rename") : t("groups.moveTitle")} onDismiss={onClose}>
      <GroupNameForm isRenaming={isRenaming} initialName={initialName} onSubmit={onSubmit} />
    </AppDialog>
  );
}
