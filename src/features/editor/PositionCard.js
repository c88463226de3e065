import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Fill, Row } from "../../components/Row";
import { SectionLabel } from "../../components/SectionLabel";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FormField } from "../../components/TextField";
import { useLocation, useLocationStore } from "../../context/LocationContext";
import { selectIsLocationOff, selectValidFix } from "../../context/locationSelectors";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { parseCoordinatePair } from "../../formats/parseCoordinates";
import { useSetting } from "../../hooks/useSettings";
import { formatAccuracy } from "../../i18n/formatQuantities";
import {
  createPositionFields,
  FIELD_AXES,
  formatFieldTexts,
  isBasePositionShown,
  switchCrs,
} from "./positionFields";

const FIELD_NAMES = ["first", "second"];

function PositionTools({ onApplyPosition, onOpenTool }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const locationStore = useLocationStore();
  const isLocationOff = useLocation(selectIsLocationOff);

  function applyUserPosition() {
    const state = locationStore.getState();
    if (state.fix) onApplyPosition(state.fix, selectValidFix(state) === null);
    else showToast(t("position.waiting"));
  }

  const tools = [
    { icon: "crosshairs-gps", label: t("editor.myPosition"), onPress: applyUserPosition },
    { icon: "timer-sand", label: t("editor.average"), onPress: () => onOpenTool("averaging") },
    { icon: "ray-start-arrow", label: t("editor.offset"), onPress: () => onOpenTool("offset") },
  ];
  return (
    <Row isWrapping>
      {tools.map((tool) => (
        <AppButton
          key={tool.icon}
          kind="tonal"
          isDisabled={isLocationOff}
          style={styles.tool}
          {...tool}
        />
      ))}
    </Row>
  );
}

export function PositionCard({ form, onApplyPosition, onOpenTool }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useToast();
  const units = useSetting("units");
  const { values } = form;
  const { crs, basePosition } = values;
  const accuracyM = isBasePositionShown(values) ? basePosition.accuracyM : undefined;
  const isOutsideGrid =
    basePosition && values.first === "" && createPositionFields(basePosition, crs).crs !== crs;

  /** Returns whether `text` held both coordinates. */
  function fillBothFields(text) {
    const pair = parseCoordinatePair(text);
    if (pair) form.setValues({ ...values, crs: pair.crs, ...formatFieldTexts(pair, pair.crs) });
    return pair !== null;
  }

  function changeCoordinate(name, text) {
    // A pair is recognized only when pasted: a half-typed one would be split too early.
    const isPasted = Math.abs(text.length - values[name].length) !== 1;
    if (!(isPasted && fillBothFields(text))) form.setFieldValue(name, text);
  }

  async function pasteCoordinates() {
    const text = await clipboard.getText().catch(() => "");
    if (!fillBothFields(text)) showToast(t("editor.nothingToPaste"));
  }

  return (
    <Card>
      <Row style={styles.header}>
        <Fill>
          <SectionLabel>{t("editor.positionSection")}</SectionLabel>
        </Fill>
        <AppButton
          kind="text"
          icon="content-paste"
          label={t("editor.paste")}
          onPress={pasteCoordinates}
        />
      </Row>
      <SegmentedControl
        label={t("crs.label")}
        options={Object.keys(FIELD_AXES).map((value) => ({ value, label: t(`crs.${value}`) }))}
        value={crs}
        onChange={(nextCrs) => form.setValues({ ...values, ...switchCrs(values, nextCrs) })}
      />
      {isOutsideGrid && <Notice icon="earth-off" message={t("editor.outsideGrid")} />}
      {FIELD_NAMES.map((name, index) => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`editor.axes.${FIELD_AXES[crs][index]}.label`)}
          isNumeric
          onChangeText={(text) => changeCoordinate(name, text)}
        />
      ))}
      {accuracyM !== undefined && (
        <AppText variant="labelMedium" isSecondary>
          {t("callout.accuracy", { accuracy: formatAccuracy(accuracyM, units) })}
        </AppText>
      )}
      <PositionTools onApplyPosition={onApplyPosition} onOpenTool={onOpenTool} />
      <FormField form={form} name="elevation" label={t("editor.elevation")} isNumeric />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -10 },
  tool: { flexGrow: 1, paddingHorizontal: 8 },
});
