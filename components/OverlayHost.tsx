import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useBackButton } from '../hooks/useBackButton';
import {
  OverlaysContext,
  type DialogRequest,
  type Overlays,
} from '../hooks/useOverlays';
import { selectToday } from '../store/selectors';
import { toastDismissed } from '../store/toastSlice';
import Dialog from './Dialog';
import DoubleTapGuard from './DoubleTapGuard';
import { SHEET_ANIMATION_MS, SheetClosingContext } from './SheetFrame';
import Toast from './Toast';

interface OpenSheet {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

const styles = StyleSheet.create({ ignoresTouches: { pointerEvents: 'none' } });

interface OverlayHostProps {
  children: ReactNode;
}

/** Stacks one sheet, the toast and one dialog above the screens, in that order. */
export default function OverlayHost({ children }: OverlayHostProps) {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const isSheetOpen = sheet?.isClosing === false;

  const overlays = useMemo<Overlays>(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        dispatch(toastDismissed());
        setSheet(previous => ({
          key: (previous?.key ?? 0) + 1,
          element,
          isClosing: false,
        }));
      },
      closeSheet() {
        Keyboard.dismiss();
        setSheet(previous =>
          previous?.isClosing === false
            ? { ...previous, isClosing: true }
            : previous,
        );
      },
      openDialog(request) {
        Keyboard.dismiss();
        setDialog(request);
      },
      closeDialog: () => setDialog(null),
    }),
    [dispatch],
  );

  useEffect(() => {
    if (!sheet?.isClosing) {
      return;
    }
    const timer = setTimeout(() => setSheet(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [sheet]);

  // A sheet that was opened for tonight would otherwise act on yesterday.
  const today = useAppSelector(selectToday);
  useEffect(() => overlays.closeSheet(), [overlays, today]);

  useBackButton(isSheetOpen ? overlays.closeSheet : null);
  useBackButton(dialog ? overlays.closeDialog : null);

  return (
    <OverlaysContext value={overlays}>
      {/* Without collapsable={false}, a change of aria-hidden would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isSheetOpen || dialog !== null}
        className="flex-1"
      >
        {children}
      </View>
      {sheet && (
        <View
          key={sheet.key}
          collapsable={false}
          aria-hidden={sheet.isClosing || dialog !== null}
          onAccessibilityEscape={overlays.closeSheet}
          style={[
            StyleSheet.absoluteFill,
            sheet.isClosing && styles.ignoresTouches,
          ]}
        >
          <SheetClosingContext value={sheet.isClosing}>
            {sheet.element}
          </SheetClosingContext>
        </View>
      )}
      <Toast isCovered={dialog !== null} />
      {dialog && <Dialog {...dialog} onClose={overlays.closeDialog} />}
      <DoubleTapGuard />
    </OverlaysContext>
  );
}
