import { useFormik } from "formik";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import { ClosableHeader, FooterBar, Screen } from "../../components/Screen";
import { useBackButton } from "../../hooks/useBackButton";
import { useMapNavigation } from "../../hooks/useMapNavigation";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { addMarkers, editMarker } from "../../redux/markerThunks";
import { AveragingView } from "./AveragingView";
import { MarkerFields } from "./MarkerFields";
import { convertFormValues, createMarkerSchema, hasUnsavedChanges } from "./markerForm";
import { OffsetView } from "./OffsetView";
import { createPosition, createPositionFields } from "./positionFields";
import { useDiscardPrompt } from "./useDiscardPrompt";
import { useEditorStart } from "./useEditorStart";

export function EditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { marker, offsetOrigin, initialValues } = useEditorStart(params);
  const { attemptWrite, deleteWithUndo } = useMarkerActions();
  const { showMarker, showUserPosition } = useMapNavigation();
  /** "fields", "averaging" or "offset". */
  const [view, setView] = useState(offsetOrigin ? "offset" : "fields");
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [saveErrorMessage, setSaveErrorMessage] = useState();
  const isSavedRef = useRef(false);
  const form = useFormik({
    initialValues,
    validationSchema: createMarkerSchema(t),
    validateOnMount: true,
    onSubmit: (values) => saveMarker(convertFormValues(values)),
  });
  const discardPrompt = useDiscardPrompt(hasUnsavedChanges(form.values, initialValues));

  function saveMarker(fields) {
    // A second tap during the closing animation must not add the marker again.
    if (isSavedRef.current) return;
    const { groupName } = fields;
    const origin = params.position ? "tap" : "manual";
    const { result, errorMessage } = attemptWrite(
      marker ? editMarker(marker, fields) : addMarkers([fields], { origin, groupName }),
    );
    setSaveErrorMessage(errorMessage);
    if (errorMessage) return;

    isSavedRef.current = true;
    discardPrompt.allowLeaving();
    Keyboard.dismiss();
    // After "Add here" the lock and the button stay, ready for the next point.
    if (params.isAtUserPosition && fields.accuracyM !== undefined) showUserPosition(fields);
    else showMarker({ ...fields, id: (marker ?? result[0]).id });
  }

  function deleteMarker() {
    setIsConfirmingDelete(false);
    if (!deleteWithUndo([marker])) return;
    discardPrompt.allowLeaving();
    navigation.goBack();
  }

  function applyPosition(position, hasInvalidFix = false) {
    const positionFields = createPositionFields(createPosition(position), form.values.crs);
    form.setValues({ ...form.values, ...positionFields, hasInvalidFix });
    setView("fields");
  }

  function closeTool() {
    if (offsetOrigin && !hasUnsavedChanges(form.values, initialValues)) navigation.goBack();
    else setView("fields");
  }

  useBackButton(view !== "fields", closeTool);

  return (
    <Screen>
      {view === "averaging" && <AveragingView onApply={applyPosition} onClose={closeTool} />}
      {view === "offset" && (
        <OffsetView originMarker={offsetOrigin} onApply={applyPosition} onClose={closeTool} />
      )}
      {view === "fields" && (
        <>
          <ClosableHeader
            title={marker ? t("editor.editTitle") : t("editor.newTitle")}
            onClose={navigation.goBack}
          >
            {marker && (
              <AppIconButton
                icon="trash-can-outline"
                label={t("common.delete")}
                onPress={() => setIsConfirmingDelete(true)}
              />
            )}
          </ClosableHeader>
          <MarkerFields form={form} onApplyPosition={applyPosition} onOpenTool={setView} />
          <FooterBar>
            {saveErrorMessage && (
              <Notice tone="error" icon="alert-circle-outline" message={saveErrorMessage} />
            )}
            <AppButton
              label={t("common.save")}
              isDisabled={!form.isValid}
              onPress={form.submitForm}
            />
          </FooterBar>
        </>
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t("editor.deleteTitle", { title: marker.title })}
          message={t("editor.deleteMessage")}
          confirmLabel={t("common.delete")}
          cancelLabel={t("common.cancel")}
          onConfirm={deleteMarker}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardPrompt.isPrompting && (
        <ConfirmDialog
          title={t("editor.discardTitle")}
          message={t("editor.discardMessage")}
          confirmLabel={t("editor.discard")}
          cancelLabel={t("editor.keepEditing")}
          onConfirm={discardPrompt.discardChanges}
          onCancel={discardPrompt.keepEditing}
        />
      )}
    </Screen>
  );
}
