import clsx from 'clsx';
import RadioIcon from '../../components/RadioIcon';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { formatPrice, type PricedProduct } from './useOfferings';

interface ProductOptionProps {
  product: PricedProduct;
  isSelected: boolean;
  onPress: () => void;
}

export default function ProductOption({
  product,
  isSelected,
  onPress,
}: ProductOptionProps) {
  const { title, localizedPrice, period } = product;
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`${title}, ${localizedPrice} a ${period}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row flex-wrap items-center gap-3 rounded-panel border-2 bg-surface p-4',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <RadioIcon isSelected={isSelected} />
      <ThemedText variant="label" className="grow">
        {title}
      </ThemedText>
      <ThemedText variant="rowTitle">{formatPrice(product)}</ThemedText>
    </Touchable>
  );
}
