import { Platform } from "react-native";

/** Declares a test only under the preset of `os`. */
const createPlatformTest = (os) => (Platform.OS === os ? test : () => {});

export const testOnAndroid = createPlatformTest("android");
export const testOnIos = createPlatformTest("ios");
