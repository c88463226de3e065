import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useToast } from "../context/ToastContext";
import { MAX_STORED_MARKERS } from "../formats/limits";
import { formatGroupedNumber } from "../i18n/formatQuantities";
import { deleteMarkers, restoreMarkers } from "../redux/markerThunks";

function describeWriteError(t, errorCode) {
  if (errorCode === "STORAGE_FULL") {
    return t("storage.full", { limit: formatGroupedNumber(MAX_STORED_MARKERS) });
  }
  return errorCode === "STORAGE_READ_ONLY" ? t("storage.readOnly") : t("storage.writeFailed");
}

function createMarkerActions(t, dispatch, showToast) {
  /** Dispatches a marker thunk. Returns `{ result }`, or `{ errorMessage }` when it throws. */
  function attemptWrite(thunk) {
    try {
      return { result: dispatch(thunk) };
    } catch (error) {
      return { errorMessage: describeWriteError(t, error.code) };
    }
  }

  /** Dispatches a marker thunk and shows its error as a toast. Returns whether it succeeded. */
  function writeMarkers(thunk) {
    const { errorMessage } = attemptWrite(thunk);
    if (errorMessage) showToast(errorMessage);
    return !errorMessage;
  }

  /** After a failed write the toast offers Undo again, so that the markers are not lost. */
  function offerUndo(message, undoThunk) {
    showToast(message, () => {
      const { errorMessage } = attemptWrite(undoThunk);
      if (errorMessage) offerUndo(errorMessage, undoThunk);
    });
  }

  /** Returns whether the markers were deleted. */
  function deleteWithUndo(markers) {
    const { result, errorMessage } = attemptWrite(deleteMarkers(markers.map(({ id }) => id)));
    if (errorMessage) {
      showToast(errorMessage);
      return false;
    }
    const message = t("markers.deleted", { count: markers.length, title: markers[0].title });
    offerUndo(message, restoreMarkers(result));
    return true;
  }

  return { attemptWrite, writeMarkers, offerUndo, deleteWithUndo };
}

export function useMarkerActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  return createMarkerActions(t, dispatch, showToast);
}
