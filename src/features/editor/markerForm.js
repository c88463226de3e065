import { object, string } from "yup";

import { parseGroupName } from "../../components/GroupField";
import { isInAxisRange, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../../formats/limits";
import { parseCoordinateValue, parseDecimal } from "../../formats/parseCoordinates";
import {
  createPositionFields,
  FIELD_AXES,
  EMPTY_TEXTS,
  isBasePositionShown,
  resolvePosition,
} from "./positionFields";

function createCoordinateSchema(t, axisIndex) {
  return string().test((text = "", { parent, createError }) => {
    if (isBasePositionShown(parent)) return true;
    const axis = FIELD_AXES[parent.crs][axisIndex];
    const value = parseCoordinateValue(text, axis);
    if (value === null) return createError({ message: t(`editor.axes.${axis}.invalid`) });
    return isInAxisRange(value, axis) || createError({ message: t(`editor.axes.${axis}.range`) });
  });
}

export function createMarkerSchema(t) {
  return object({
    title: string()
      .trim()
      .required(t("editor.titleRequired"))
      .max(MAX_TITLE_LENGTH, t("editor.tooLong", { limit: MAX_TITLE_LENGTH })),
    note: string().max(MAX_NOTE_LENGTH, t("editor.tooLong", { limit: MAX_NOTE_LENGTH })),
    elevation: string().test({
      message: t("editor.elevationInvalid"),
      test: (text = "") => text.trim() === "" || parseDecimal(text) !== null,
    }),
    first: createCoordinateSchema(t, 0),
    second: createCoordinateSchema(t, 1),
  });
}

/** `draft` holds the marker fields known so far; `position` may be null. */
export function createFormValues(draft, position, displayCrs) {
  return {
    title: draft.title ?? "",
    note: draft.note ?? "",
    groupName: draft.groupName ?? "",
    elevation: String(draft.elevationM ?? ""),
    hasInvalidFix: draft.hasInvalidFix ?? false,
    ...(position
      ? createPositionFields(position, displayCrs)
      : { crs: displayCrs, ...EMPTY_TEXTS, basePosition: null }),
  };
}

/** Converts valid form values to marker fields. */
export function convertFormValues(values) {
  return {
    title: values.title.trim(),
    note: values.note,
    groupName: parseGroupName(values.groupName),
    elevationM: parseDecimal(values.elevation) ?? undefined,
    ...resolvePosition(values),
  };
}

/** Switching the coordinate system alone is not a change. */
export function hasUnsavedChanges(values, initialValues) {
  const isPositionUnchanged = initialValues.basePosition
    ? JSON.stringify(resolvePosition(values)) === JSON.stringify(initialValues.basePosition)
    : values.first === "" && values.second === "";
  return (
    !isPositionUnchanged ||
    ["title", "note", "groupName", "elevation"].some((name) => values[name] !== initialValues[name])
  );
}
