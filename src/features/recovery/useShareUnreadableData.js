import { strToU8 } from "fflate";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { readUnreadableTexts } from "../../redux/markerThunks";
import { useShareFile } from "../export/useShareFile";

/** Returns a function that shares the preserved unreadable data, or null when there is none. */
export function useShareUnreadableData() {
  const dispatch = useDispatch();
  const shareFile = useShareFile();
  const [texts] = useState(() => dispatch(readUnreadableTexts()));
  if (texts.length === 0) return null;

  return () =>
    shareFile("orosimo-unreadable-data", () => ({
      bytes: strToU8(texts.join("\n")),
      extension: "txt",
      mimeType: "text/plain",
    }));
}
