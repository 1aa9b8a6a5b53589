import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';

/** Large styles scale less than body text, as they do in the system's own type. */
const VARIANTS = {
  display: { className: 'font-display text-display', maxScale: 1.3 },
  title: { className: 'font-display text-title', maxScale: 1.4 },
  statistic: { className: 'font-display text-statistic', maxScale: 1.6 },
  heading: { className: 'font-heading text-heading', maxScale: 2 },
  rowTitle: { className: 'font-heading text-rowTitle', maxScale: 2 },
  button: { className: 'font-strong text-button', maxScale: 2 },
  body: { className: 'font-body text-body', maxScale: 2 },
  label: { className: 'font-label text-label', maxScale: 2 },
  caption: { className: 'font-body text-caption', maxScale: 2 },
  badge: { className: 'font-strong text-badge', maxScale: 2 },
  overline: {
    className: 'font-strong text-badge uppercase tracking-[0.7px]',
    maxScale: 2,
  },
};

const COLOR_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  background: 'text-background',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  onWallpaper: 'text-onWallpaper',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextVariant = keyof typeof VARIANTS;
export type TextColor = keyof typeof COLOR_CLASSES;

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export default function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  className,
  ...textProps
}: ThemedTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={clsx(
        VARIANTS[variant].className,
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
