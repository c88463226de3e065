import { createContext, use, useState } from "react";

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns the visible toast, `{ id, message, onUndo }`, or null. */
export function useCurrentToast() {
  return use(ToastContext);
}

export function useToast() {
  const setToast = use(SetToastContext);
  return {
    showToast: (message, onUndo) =>
      setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, onUndo })),
    hideToast: (toast) => setToast((current) => (current === toast ? null : current)),
  };
}
