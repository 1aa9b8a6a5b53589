import { createContext, useContext, type ReactElement } from 'react';

export interface DialogRequest {
  title: string;
  message: string;
  /** Shown between the message and the buttons. */
  content?: ReactElement;
  /** Without an action the dialog only informs. */
  action?: { label: string; isDestructive?: boolean; onConfirm: () => void };
  cancelLabel?: string;
}

export interface Overlays {
  /** Replaces any open sheet. `sheet` renders a `Sheet` and reads the store itself. */
  openSheet(sheet: ReactElement): void;
  closeSheet(): void;
  openDialog(request: DialogRequest): void;
  closeDialog(): void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlayHost ancestor');
  }
  return overlays;
}
