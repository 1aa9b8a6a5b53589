import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { TOAST_CLEARANCE } from '../theme/layout';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

/** Leaves room under a focused input for its counter and error. */
const FOCUSED_INPUT_MARGIN = 56;

interface StackPageProps {
  children: ReactNode;
  title?: string;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Shows Close instead of Back. */
  isModal?: boolean;
}

/** A pushed screen: a header, scrolling content and an optional footer. */
export default function StackPage({
  children,
  title,
  footer,
  isModal,
}: StackPageProps) {
  const navigation = useNavigation();
  const spacing = useEdgeSpacing();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the viewport, and iOS does not then scroll to a multiline input.
  function scrollToFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
          scrollRef.current?.scrollTo({
            y: Math.max(0, Math.min(top, offset)),
          });
        },
      );
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-row items-center gap-2 px-gutter pb-2"
        style={{ paddingTop: spacing.top }}
      >
        <IconButton
          icon={isModal ? X : ChevronLeft}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
        {title !== undefined && (
          <ThemedText
            variant={isModal ? 'overline' : 'heading'}
            color={isModal ? 'primary' : 'textPrimary'}
            accessibilityRole="header"
            className="mr-[52px] flex-1 text-center"
          >
            {title}
          </ThemedText>
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        onLayout={scrollToFocusedInput}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-4 px-gutter pt-1.5"
          style={{
            paddingBottom: TOAST_CLEARANCE + (footer ? 0 : spacing.aboveTabBar),
          }}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View
          className="border-t border-border px-gutter pt-3"
          style={{ paddingBottom: spacing.bottom }}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
