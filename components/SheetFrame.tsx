import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { useOverlays } from '../hooks/useOverlays';

export const SHEET_ANIMATION_MS = 240;

/** True while the sheet animates out, before `OverlayHost` unmounts it. */
export const SheetClosingContext = createContext(false);

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const TALL_SNAP_POINTS = ['84%'];

// The library's own background and handle are screen-reader stops that have no action.
function Background() {
  return <View className="absolute inset-0 rounded-t-hero bg-background" />;
}

function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-border" />
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const backgroundColor = useColors().scrim;
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor }]}
    />
  );
}

interface SheetFrameProps {
  children: ReactNode;
  /** Fixes the height, for a list. Otherwise the sheet fits its content. */
  isTall?: boolean;
}

export default function SheetFrame({
  children,
  isTall = false,
}: SheetFrameProps) {
  const spacing = useEdgeSpacing();
  const { closeSheet } = useOverlays();
  const isClosing = useContext(SheetClosingContext);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose
      onClose={isClosing ? undefined : closeSheet}
      topInset={spacing.top}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {children}
    </BottomSheet>
  );
}
