import { ScrollView, StyleSheet, View } from 'react-native';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import type { DialogRequest } from '../hooks/useOverlays';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import Button from './Button';
import FadeIn from './FadeIn';
import ThemedText from './ThemedText';

interface DialogProps extends DialogRequest {
  onClose: () => void;
}

export default function Dialog({
  title,
  message,
  content,
  action,
  cancelLabel = action ? 'Cancel' : 'OK',
  onClose,
}: DialogProps) {
  const spacing = useEdgeSpacing();
  const titleRef = useScreenReaderFocus();
  return (
    <FadeIn style={StyleSheet.absoluteFill}>
      <View
        className="flex-1 items-center justify-center bg-scrim px-6"
        style={{ paddingTop: spacing.top, paddingBottom: spacing.bottom }}
      >
        <View
          role="alertdialog"
          aria-modal
          onAccessibilityEscape={onClose}
          className="w-full max-w-sm shrink overflow-hidden rounded-hero border border-border bg-background"
        >
          <ScrollView bounces={false} contentContainerClassName="gap-2.5 p-6">
            <View ref={titleRef} accessible accessibilityRole="header">
              <ThemedText variant="heading">{title}</ThemedText>
            </View>
            <ThemedText color="textSecondary">{message}</ThemedText>
            {content}
            <View className="mt-2.5 gap-2.5">
              {action && (
                <Button
                  label={action.label}
                  variant={action.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => {
                    onClose();
                    action.onConfirm();
                  }}
                />
              )}
              <Button
                label={cancelLabel}
                variant={action ? 'secondary' : 'primary'}
                onPress={onClose}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </FadeIn>
  );
}
