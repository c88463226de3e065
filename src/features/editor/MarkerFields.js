import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Card } from "../../components/Card";
import { GroupField } from "../../components/GroupField";
import { Notice } from "../../components/Notice";
import { ScrollContent } from "../../components/Screen";
import { FormField } from "../../components/TextField";
import { selectGroupNames } from "../../redux/markersSlice";
import { PositionCard } from "./PositionCard";
import { isBasePositionShown } from "./positionFields";

export function MarkerFields({ form, onApplyPosition, onOpenTool }) {
  const { t } = useTranslation();
  const groupNames = useSelector(selectGroupNames);
  const { values } = form;
  return (
    <ScrollContent>
      {values.hasInvalidFix && isBasePositionShown(values) && (
        <Notice icon="crosshairs-question" message={t("editor.invalidFix")} />
      )}
      <Card>
        <FormField
          form={form}
          name="title"
          label={t("editor.title")}
          placeholder={t("editor.required")}
          autoFocus={form.initialValues.title === "" && !form.dirty}
        />
        <FormField form={form} name="note" label={t("editor.note")} multiline />
        <GroupField
          value={values.groupName}
          groupNames={groupNames}
          onChange={(groupName) => form.setFieldValue("groupName", groupName)}
        />
      </Card>
      <PositionCard form={form} onApplyPosition={onApplyPosition} onOpenTool={onOpenTool} />
    </ScrollContent>
  );
}
