import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { Tone } from '../../theme/palettes';
import { Toast, type ToastProps } from './Toast';

export const TOAST_DURATION_MS = 4000;

interface ToastController {
  /** Replaces the current toast. `tone` defaults to `success`. */
  showToast: (message: string, tone?: Tone) => void;
}

const ToastContext = createContext<ToastController | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast requires a ToastProvider');
  }
  return controller;
}
