import ThemedText, { type TextVariant } from './ThemedText';

const NO_BREAK_SPACE = '\u00A0';
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

interface NameWithDetailProps {
  name: string;
  detail: string;
  nameVariant: TextVariant;
  detailVariant: TextVariant;
  className?: string;
}

/** "Tacos · 16 days". A long name wraps, and `detail` stays in one piece after it. */
export default function NameWithDetail({
  name,
  detail,
  nameVariant,
  detailVariant,
  className,
}: NameWithDetailProps) {
  // Without the marks, an Arabic or Hebrew name would reverse the words of `detail`.
  const mark = RIGHT_TO_LEFT_LETTER.test(name) ? LEFT_TO_RIGHT_MARK : '';
  return (
    <ThemedText variant={nameVariant} className={className}>
      {mark + name + mark}
      <ThemedText variant={detailVariant} color="textSecondary">
        {`${NO_BREAK_SPACE}· ${detail.replaceAll(' ', NO_BREAK_SPACE)}`}
      </ThemedText>
    </ThemedText>
  );
}
