import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

/** Without the probe, isInternetReachable is always false on iOS. Null means "not known yet". */
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && (Platform.OS === "ios" || isInternetReachable !== false);
}

export function createNetwork() {
  // By default, NetInfo on iOS probes a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(isOnline(state))),
  };
}
