import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

export async function getAccess() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status === "undetermined") {
    return "undetermined";
  }
  // Checked before the permission, which iOS reports as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return "servicesOff";
  }
  if (permission.status !== "granted") {
    return "denied";
  }
  const isApproximate =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

export async function requestAccess() {
  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

export async function openSettings(access) {
  if (access === "undetermined") {
    // iOS lists no location setting for an app that has never asked.
    await Location.requestForegroundPermissionsAsync();
  } else if (access === "servicesOff" && Platform.OS === "android") {
    // A rejection means that the user declined the dialog; getAccess reports the result.
    await Location.enableNetworkProviderAsync().catch(() => {});
  } else {
    await Linking.openSettings();
  }
}
