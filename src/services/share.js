import * as Sharing from "expo-sharing";
import Share from "react-native-share";

async function shareFile({ uri, mimeType, title }) {
  if (!(await Sharing.isAvailableAsync())) {
    throw Object.assign(new Error("The device has no share sheet"), {
      code: "SHARING_UNAVAILABLE",
    });
  }
  await Sharing.shareAsync(uri, { mimeType, dialogTitle: title });
}

/** expo-sharing carries no text, and React Native's Share drops the image on Android. */
async function shareMessage({ subject, message, imageUri }) {
  const attachment = imageUri ? { url: imageUri, type: "image/png" } : {};
  await Share.open({ subject, message, ...attachment, failOnCancel: false });
}

export const share = { shareFile, shareMessage };
