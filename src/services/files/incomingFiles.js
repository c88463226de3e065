import { Paths } from "expo-file-system";
import { Linking } from "react-native";

import { createSourceFile } from "./sourceFile";

const FILE_URL_PATTERN = /^(file|content):\/\//;
const EXTENSION_PATTERN = /\.[a-z][a-z0-9]*$/i;
const INBOX_FILE_PATTERN = /[/-]Inbox\/[^/]+$/;

/** iOS delivers a copy in Documents/Inbox or tmp/<bundle id>-Inbox of the app's container. */
function isInboxCopy(url) {
  // /var is a symbolic link to /private/var, and iOS uses both spellings.
  const removePrivatePrefix = (uri) => uri.replace("file:///private/", "file:///");
  const containerUri = removePrivatePrefix(Paths.document.parentDirectory.uri);
  return removePrivatePrefix(url).startsWith(containerUri) && INBOX_FILE_PATTERN.test(url);
}

/** Returns "" for a content:// URI that ends in a database id instead of a name. */
function getFileName(url) {
  const lastSegment = Paths.basename(url);
  if (url.startsWith("file:")) {
    return lastSegment;
  }
  // A document id at the root of a volume reads "primary:points.csv".
  return EXTENSION_PATTERN.test(lastSegment) ? lastSegment.split(":").at(-1) : "";
}

function deliverUrl(url, onFile) {
  if (url !== null && FILE_URL_PATTERN.test(url)) {
    onFile(createSourceFile({ uri: url, fileName: getFileName(url), isCopy: isInboxCopy(url) }));
  }
}

export function createIncomingFileSubscriber() {
  // getInitialURL returns the same URL on every call.
  let isLaunchUrlDelivered = false;

  return function subscribeToIncomingFiles(onFile) {
    let isSubscribed = true;
    Linking.getInitialURL().then((url) => {
      if (isSubscribed && !isLaunchUrlDelivered) {
        isLaunchUrlDelivered = true;
        deliverUrl(url, onFile);
      }
    });
    const subscription = Linking.addEventListener("url", ({ url }) => deliverUrl(url, onFile));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
