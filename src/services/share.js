import * as Sharing from "expo-sharing";
import Share from "react-native-share";

import { createCodedError } from "../formats/codedError";

async function shareFile({ uri, mimeType, title }) {
  if (!(await Sharing.isAvailableAsync())) {
    throw createCodedError("SHARING_UNAVAILABLE", "The device has no share sheet");
  }
  await Sharing.shareAsync(uri, { mimeType, dialogTitle: title });
}

/** expo-sharing carries no text, and React Native's Share drops the image on Android. */
async function shareMessage({ subject, message, imageUri }) {
  const attachment = imageUri ? { url: imageUri, type: "image/png" } : {};
  await Share.open({ subject, message, ...attachment, failOnCancel: false });
}

export const share = { shareFile, shareMessage };
