import { Component, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { EmptyState } from "../../components/EmptyState";
import { Screen, ScrollContent } from "../../components/Screen";
import { closeCallout, endMeasurement } from "../../redux/mapSlice";
import { selectMarkers } from "../../redux/markersSlice";
import { ExportDialog } from "../export/ExportDialog";

function ErrorScreen({ onRetry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const markers = useSelector(selectMarkers);
  const [isExporting, setIsExporting] = useState(false);

  /** Clears the map's transient state, which could cause the same error again. */
  function retryRender() {
    dispatch(closeCallout());
    dispatch(endMeasurement());
    onRetry();
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-outline"
          tone="error"
          title={t("recovery.crashTitle")}
          message={t("recovery.crashMessage")}
        >
          <AppButton label={t("recovery.retry")} onPress={retryRender} />
          {markers.length > 0 && (
            <AppButton
              kind="text"
              icon="tray-arrow-up"
              label={t("export.title")}
              onPress={() => setIsExporting(true)}
            />
          )}
        </EmptyState>
      </ScrollContent>
      {isExporting && <ExportDialog markers={markers} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

/** Replaces the navigator after a render error. The store is above it, so export still works. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
