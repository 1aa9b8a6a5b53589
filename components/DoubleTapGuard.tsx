import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';

const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Absorbs touches just after a toast appears. Its write can move another control under
 * the finger, such as the next catch-up row, which a double tap would then press.
 */
export default function DoubleTapGuard() {
  const sequenceNumber = useAppSelector(state => state.toast.sequenceNumber);
  const [settledSequenceNumber, setSettledSequenceNumber] =
    useState(sequenceNumber);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledSequenceNumber(sequenceNumber),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, [sequenceNumber]);

  return (
    sequenceNumber !== settledSequenceNumber && (
      <View collapsable={false} className="absolute inset-0" />
    )
  );
}
