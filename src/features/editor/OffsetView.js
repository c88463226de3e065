import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import { AppButton } from "../../components/AppButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { ClosableHeader, FooterBar, ScrollContent } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FixBadge } from "../../components/SensorBadges";
import { FormField } from "../../components/TextField";
import { useLocation, useLocationStore } from "../../context/LocationContext";
import { selectFix, selectValidFix } from "../../context/locationSelectors";
import { parseDecimal } from "../../formats/parseCoordinates";
import { computeDestination } from "../../geodesy/greatCircle";
import { useSetting } from "../../hooks/useSettings";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { formatLength, UNIT_SYSTEMS } from "../../i18n/formatQuantities";

const MAX_OFFSET_M = 10_000;

function createNumberSchema(message, isInRange) {
  return string().test({
    message,
    test: (text = "") => parseDecimal(text) !== null && isInRange(parseDecimal(text)),
  });
}

function createOffsetSchema(t, units) {
  const maxDistance = Math.round(MAX_OFFSET_M * UNIT_SYSTEMS[units].lengthPerMeter);
  return object({
    bearing: createNumberSchema(t("offset.bearingInvalid"), (value) => value >= 0 && value <= 360),
    distance: createNumberSchema(
      t("offset.distanceInvalid", { limit: formatLength(MAX_OFFSET_M, units, 0) }),
      (value) => value > 0 && value <= maxDistance,
    ),
  });
}

/** Computes a position at a bearing and distance from `originMarker`, if given, or from the user. */
export function OffsetView({ originMarker, onApply, onClose }) {
  const { t } = useTranslation();
  const units = useSetting("units");
  const displayCrs = useSetting("displayCrs");
  const locationStore = useLocationStore();
  const fix = useLocation(selectFix);
  const isFixValid = useLocation(selectValidFix) !== null;
  const hasTrueHeading = useLocation((state) => state.heading?.isTrueNorth === true);
  const { lengthUnit, lengthPerMeter } = UNIT_SYSTEMS[units];
  const schema = createOffsetSchema(t, units);
  const form = useFormik({
    initialValues: { origin: originMarker ? "marker" : "user", bearing: "", distance: "" },
    validationSchema: schema,
  });
  const isFromUser = form.values.origin === "user";
  const origin = isFromUser ? fix : originMarker;
  const destination =
    origin && schema.isValidSync(form.values)
      ? computeDestination(
          origin,
          parseDecimal(form.values.bearing),
          parseDecimal(form.values.distance) / lengthPerMeter,
        )
      : null;

  function fillCompassBearing() {
    form.setFieldValue("bearing", locationStore.getState().heading.headingDeg.toFixed(0));
  }

  return (
    <>
      <ClosableHeader
        title={t("offset.title")}
        icon="arrow-left"
        closeLabel={t("common.back")}
        onClose={onClose}
      />
      <ScrollContent>
        <Card>
          <SectionLabel>{t("offset.originSection")}</SectionLabel>
          {originMarker ? (
            <SegmentedControl
              label={t("offset.originSection")}
              options={[
                { value: "marker", label: originMarker.title },
                { value: "user", label: t("editor.myPosition") },
              ]}
              value={form.values.origin}
              onChange={(value) => form.setFieldValue("origin", value)}
            />
          ) : (
            <AppText>{t("offset.fromUserHint")}</AppText>
          )}
          {isFromUser && (
            <Row>
              <FixBadge />
            </Row>
          )}
          {!origin && <Notice icon="crosshairs-question" message={t("position.waiting")} />}
        </Card>
        <Card>
          <FormField form={form} name="bearing" label={t("offset.bearing")} isNumeric />
          <AppButton
            kind="tonal"
            icon="compass-outline"
            label={t("offset.useCompass")}
            isDisabled={!hasTrueHeading}
            onPress={fillCompassBearing}
          />
          <FormField
            form={form}
            name="distance"
            label={t("offset.distance", { unit: lengthUnit })}
            isNumeric
          />
        </Card>
        {destination && (
          <Card accessible>
            <SectionLabel>{t("offset.resultSection")}</SectionLabel>
            <AppText variant="titleMedium">
              {formatCoordinates(destination, displayCrs).text}
            </AppText>
          </Card>
        )}
      </ScrollContent>
      <FooterBar>
        <AppButton
          label={t("editor.usePosition")}
          isDisabled={!destination}
          onPress={() => onApply(destination, isFromUser && !isFixValid)}
        />
      </FooterBar>
    </>
  );
}
