import { createContext, use, useCallback, useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext";

const ImportSourceContext = createContext(null);

/** A source file can be read once, but the preview parses it again after each change. */
function cacheSourceFile({ fileName, readBytes }) {
  let bytesPromise;
  return { fileName, readBytes: () => (bytesPromise ??= readBytes()) };
}

/**
 * Holds the file to import, whether picked, pasted or sent by another app. The navigator opens the
 * import screen when one is set. A function cannot be a route parameter, hence the context.
 */
export function ImportSourceProvider({ children }) {
  const { files } = useServices();
  const [source, setSource] = useState(null);
  const openSource = useCallback((sourceFile) => {
    const cachedFile = cacheSourceFile(sourceFile);
    setSource((previous) => ({ ...cachedFile, id: (previous?.id ?? 0) + 1 }));
  }, []);

  useEffect(() => files.subscribeToIncomingFiles(openSource), [files, openSource]);

  const closeSource = useCallback(() => setSource(null), []);
  return (
    <ImportSourceContext value={{ source, openSource, closeSource }}>
      {children}
    </ImportSourceContext>
  );
}

export function useImportSource() {
  return use(ImportSourceContext);
}
