import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector, useStore } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { CalibrationNotice } from "../../components/CalibrationNotice";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { ClosableHeader, FooterBar, Screen, ScrollContent } from "../../components/Screen";
import { CompassBadge, FixBadge } from "../../components/SensorBadges";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { useMarkerActions } from "../../hooks/useMarkerActions";
import { findMarker, selectMarkers } from "../../redux/markersSlice";
import { updateMarkers } from "../../redux/markerThunks";
import { sortMarkers } from "../markers/sortMarkers";
import { GuidanceView } from "./GuidanceView";

/** Returns the ids of the marker's group in natural title order, as they were on opening. */
function useStakeoutSequence(markerId) {
  const store = useStore();
  const [markerIds] = useState(() => {
    const markers = selectMarkers(store.getState());
    const { groupName } = findMarker(markers, markerId);
    const members = markers.filter((marker) => marker.groupName === groupName);
    return sortMarkers(members, "title").map((marker) => marker.id);
  });
  return markerIds;
}

export function StakeoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { writeMarkers } = useMarkerActions();
  const markers = useSelector(selectMarkers);
  const markerIds = useStakeoutSequence(route.params.markerId);
  const [index, setIndex] = useState(() => markerIds.indexOf(route.params.markerId));
  const target = useMemo(() => findMarker(markers, markerIds[index]), [markers, markerIds, index]);
  useKeepAwake();

  // Undoing an import can remove the target while this screen is open.
  useEffect(() => {
    if (!target) navigation.goBack();
  }, [navigation, target]);
  if (!target) return null;

  const { id, title, note, groupName, foundAt } = target;
  const isLast = index === markerIds.length - 1;
  const isGroupFound = markers.every((marker) => marker.groupName !== groupName || marker.foundAt);
  const setFoundAt = (value) => writeMarkers(updateMarkers([id], { foundAt: value }));
  const progress = { number: index + 1, total: markerIds.length, groupName };

  function getMainAction() {
    if (!foundAt) {
      const onPress = () => setFoundAt(new Date().toISOString());
      return { icon: "check", label: t("stakeout.markFound"), onPress };
    }
    return isLast || isGroupFound
      ? { label: t("common.done"), onPress: navigation.goBack }
      : { label: t("stakeout.continue"), onPress: () => setIndex(index + 1) };
  }

  return (
    <Screen>
      <ClosableHeader title={t("stakeout.title", { title })} onClose={navigation.goBack} />
      <ScrollContent>
        {foundAt && (
          <Notice
            tone="success"
            icon="check-circle"
            message={
              isGroupFound && markerIds.length > 1
                ? t("stakeout.allFound", progress)
                : t("markers.found")
            }
            actions={[{ label: t("stakeout.markNotFound"), onPress: () => setFoundAt(undefined) }]}
          />
        )}
        <CalibrationNotice />
        <GuidanceView key={id} target={target} />
        <Row isWrapping gap={4}>
          <FixBadge />
          <CompassBadge />
          <AppText variant="bodySmall" isSecondary style={styles.progress}>
            {groupName ? t("stakeout.progressInGroup", progress) : t("stakeout.progress", progress)}
          </AppText>
        </Row>
        {note !== "" && (
          <Card>
            <AppText>{note}</AppText>
          </Card>
        )}
      </ScrollContent>
      <FooterBar>
        <Row>
          <AppIconButton
            isTonal
            icon="chevron-left"
            label={t("stakeout.previous")}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AppButton {...getMainAction()} style={styles.mainAction} />
          <AppIconButton
            isTonal
            icon="chevron-right"
            label={t("stakeout.next")}
            isDisabled={isLast}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, textAlign: "right" },
  mainAction: { flex: 1 },
});
