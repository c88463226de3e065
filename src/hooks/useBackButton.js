import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "../context/ServicesContext";

/** While `isEnabled` on the focused screen, Android's back button calls `onPress` instead. */
export function useBackButton(isEnabled, onPress) {
  const { backButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    return backButton.subscribe(() => handlePress());
  }, [backButton, isEnabled, isFocused]);
}
