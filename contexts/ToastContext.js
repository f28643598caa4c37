import { createContext, useContext, useState } from 'react';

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

export function useToast() {
  return useContext(ToastContext);
}

/** Returns `setToast({ message, action?: { label, onPress } })`. Null dismisses the toast. */
export function useSetToast() {
  return useContext(SetToastContext);
}
