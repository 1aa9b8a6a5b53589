import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import SheetFrame from './SheetFrame';
import SheetHeader, { type SheetHeaderProps } from './SheetHeader';

const BOTTOM_PADDING = 12;

interface SheetProps extends SheetHeaderProps {
  children: ReactNode;
}

/** A sheet that is as tall as its content, and scrolls when that exceeds the screen. */
export default function Sheet({ children, ...headerProps }: SheetProps) {
  const spacing = useEdgeSpacing();
  return (
    <SheetFrame>
      <BottomSheetScrollView showsVerticalScrollIndicator={false}>
        <View
          className="gap-3 px-gutter"
          style={{ paddingBottom: spacing.bottom + BOTTOM_PADDING }}
        >
          <SheetHeader {...headerProps} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
