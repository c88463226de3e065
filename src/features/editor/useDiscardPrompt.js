import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/** Holds back any navigation away from the screen while it has unsaved changes. */
export function useDiscardPrompt(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isPrompting: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    /** Call after a save or delete, before navigating. */
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
