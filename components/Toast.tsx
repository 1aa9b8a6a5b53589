import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { undoLastChange } from '../store/commitChange';
import { toastDismissed } from '../store/toastSlice';
import { GUTTER, shadows } from '../theme/layout';
import FadeIn from './FadeIn';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const BRIEF_DURATION_MS = 3500;
/** For a toast that has an undo or a second line to read. */
const LONG_DURATION_MS = 8000;

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

interface ToastProps {
  /** Hides the toast from screen readers while a dialog is above it. */
  isCovered: boolean;
}

export default function Toast({ isCovered }: ToastProps) {
  const dispatch = useAppDispatch();
  const spacing = useEdgeSpacing();
  const { content, sequenceNumber } = useAppSelector(state => state.toast);
  const spokenText = [content?.message, content?.detail]
    .filter(Boolean)
    .join('. ');

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(spokenText);
    const duration =
      content.undoChange || content.detail
        ? LONG_DURATION_MS
        : BRIEF_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), duration);
    return () => clearTimeout(timer);
  }, [content, dispatch, spokenText]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {content && (
        <FadeIn
          key={sequenceNumber}
          style={{
            marginHorizontal: GUTTER,
            marginBottom: spacing.aboveTabBar,
          }}
        >
          <View
            accessibilityRole="alert"
            aria-hidden={isCovered}
            className="flex-row rounded-tile bg-textPrimary"
            style={shadows.floating}
          >
            <Touchable
              accessibilityLabel={spokenText}
              accessibilityHint="Dismisses this message"
              onPress={() => dispatch(toastDismissed())}
              className="flex-1 flex-row items-center gap-3 py-[15px] pl-[18px] pr-2"
            >
              {content.isError && (
                <Icon glyph={CircleAlert} color="background" />
              )}
              <View className="flex-1">
                <ThemedText color="background">{content.message}</ThemedText>
                {Boolean(content.detail) && (
                  <ThemedText variant="caption" color="background">
                    {content.detail}
                  </ThemedText>
                )}
              </View>
            </Touchable>
            {content.undoChange && (
              <Touchable
                accessibilityLabel="Undo"
                onPress={() => dispatch(undoLastChange())}
                className="justify-center pl-2.5 pr-[18px]"
              >
                <ThemedText variant="button" color="background">
                  Undo
                </ThemedText>
              </Touchable>
            )}
          </View>
        </FadeIn>
      )}
    </KeyboardAvoidingView>
  );
}
