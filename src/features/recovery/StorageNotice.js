import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Notice } from "../../components/Notice";
import { dismissStorageIssue, selectStorageIssue } from "../../redux/markersSlice";
import { useShareUnreadableData } from "./useShareUnreadableData";

function IssueNotice({ issue, isFloating }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const shareUnreadableData = useShareUnreadableData();
  const actions = [
    shareUnreadableData && { label: t("recovery.share"), onPress: shareUnreadableData },
    { label: t("common.ok"), onPress: () => dispatch(dismissStorageIssue()) },
  ];
  return (
    <Notice
      isFloating={isFloating}
      icon="database-alert-outline"
      message={t(`recovery.issue.${issue.kind}`, { count: issue.markerCount })}
      actions={actions.filter(Boolean)}
    />
  );
}

/** Reports that the stored markers could not be loaded intact at start-up. */
export function StorageNotice({ isFloating }) {
  const issue = useSelector(selectStorageIssue);
  return issue && <IssueNotice issue={issue} isFloating={isFloating} />;
}
