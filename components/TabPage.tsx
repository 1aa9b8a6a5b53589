import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { TOAST_CLEARANCE } from '../theme/layout';
import TabHeader, { type TabHeaderProps } from './TabHeader';

interface TabPageProps extends TabHeaderProps {
  children: ReactNode;
}

/** A tab's scrolling page, clear of the status bar, the toast and the tab bar. */
export default function TabPage({ children, ...headerProps }: TabPageProps) {
  const spacing = useEdgeSpacing();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: spacing.top }}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View
          className="gap-3.5 px-gutter"
          style={{ paddingBottom: spacing.aboveTabBar + TOAST_CLEARANCE }}
        >
          <TabHeader {...headerProps} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
