import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { computeBounds } from "../geodesy/bounds";
import { closeCallout, openCallout, setCameraTarget, startMeasurement } from "../redux/mapSlice";
import { changeSettings } from "../redux/settingsSlice";

/** Returns functions that open the Map tab, with its camera on a target. */
export function useMapNavigation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function openMap(cameraTarget) {
    dispatch(setCameraTarget(cameraTarget));
    navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  }

  /** The lock is released, because the next fix would move the camera back to the user. */
  function openUnlockedMap(cameraTarget) {
    dispatch(changeSettings({ lockCenter: false }));
    openMap(cameraTarget);
  }

  return {
    showUserPosition(position) {
      openMap({ position });
    },
    showMarker({ id, lat, lon }) {
      dispatch(openCallout([id]));
      openUnlockedMap({ position: { lat, lon } });
    },
    showMarkers(markers) {
      dispatch(closeCallout());
      openUnlockedMap({ bounds: computeBounds(markers) });
    },
    showArea(markers) {
      dispatch(startMeasurement({ mode: "area", points: markers }));
      openUnlockedMap({ bounds: computeBounds(markers) });
    },
  };
}
