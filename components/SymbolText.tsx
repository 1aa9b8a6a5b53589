import { Text } from 'react-native';

const LINE_HEIGHT_RATIO = 1.3;

interface SymbolTextProps {
  /** An emoji or one letter. */
  symbol: string;
  size: number;
  color?: 'primary' | 'onPlate';
}

/** Decorative, so it keeps its size at every text size and is hidden from screen readers. */
export default function SymbolText({
  symbol,
  size,
  color = 'primary',
}: SymbolTextProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={
        color === 'primary'
          ? 'font-heading text-primary'
          : 'font-heading text-onPlate'
      }
      style={{
        fontSize: size,
        lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
      }}
    >
      {symbol}
    </Text>
  );
}
