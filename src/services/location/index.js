import { getAccess, openSettings, requestAccess } from "./access";
import { watchHeading } from "./heading";
import { watchPosition } from "./position";

export const locationSource = {
  getAccess,
  requestAccess,
  openSettings,
  watchPosition,
  watchHeading,
};
