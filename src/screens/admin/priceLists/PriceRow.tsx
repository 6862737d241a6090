import {
  type ComponentRef,
  memo,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { ProductSummary } from '../../../api/api.generated';
import { describeProduct } from '../../../components/products/describeProduct';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import {
  Badge,
  Column,
  createStylesHook,
  fonts,
  ListRow,
  MIN_TOUCH_SIZE,
  Text,
  useColors,
  useFieldStyles,
  useIsNarrow,
} from '../../../design-system';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import type { RowFocus } from '../../../hooks/useRowFocus';
import type { PriceEntry } from './usePriceDraft';

interface PriceInputProps extends TextInputProps {
  ref: Ref<ComponentRef<typeof TextInput>>;
  isChanged: boolean;
  isInvalid: boolean;
}

function PriceInput({
  isChanged,
  isInvalid,
  ...inputProps
}: PriceInputProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isChanged && styles.changed,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      <Text aria-hidden color="textSecondary" maxFontSizeMultiplier={1.2}>
        £
      </Text>
      <TextInput
        placeholder="None"
        placeholderTextColor={colors.placeholder}
        inputMode="decimal"
        selectTextOnFocus
        disableFullscreenUI
        maxLength={14}
        maxFontSizeMultiplier={1.2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.input,
          styles.input,
          inputProps.value !== '' && styles.filledInput,
        ]}
        {...inputProps}
      />
    </View>
  );
}

interface PriceRowProps {
  product: ProductSummary;
  savedPriceMinor: number | null;
  entry: PriceEntry | undefined;
  registerInput: RowFocus<ProductSummary>['registerInput'];
  onChangeText: (productId: string, text: string) => void;
  /** Undefined for the last row. */
  onNext: ((product: ProductSummary) => void) | undefined;
}

function PriceRowContent({
  product,
  savedPriceMinor,
  entry,
  registerInput,
  onChangeText,
  onNext,
}: PriceRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const savedText =
    savedPriceMinor === null ? '' : formatMoneyInput(savedPriceMinor);
  const isInvalid = entry?.isValid === false;
  const isChanged =
    entry?.isValid === true && entry.priceMinor !== savedPriceMinor;
  const notes = [
    isChanged &&
      (savedPriceMinor === null
        ? 'new'
        : `was ${formatMoney(savedPriceMinor)}`),
    product.soldByWeight && 'per kg',
  ].filter(Boolean);

  return (
    <ListRow
      title={product.name}
      subtitle={describeProduct(product)}
      leading={!isNarrow && <ProductThumbnail product={product} />}
      trailing={
        <Column gap="xs" style={styles.field}>
          <PriceInput
            // Without a key, a recycled row would carry the focus to another product's price.
            key={product.id}
            ref={input => registerInput(product.id, input)}
            aria-label={`Price of ${product.name}`}
            value={entry?.text ?? savedText}
            isChanged={isChanged}
            isInvalid={isInvalid}
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onChangeText={text => onChangeText(product.id, text)}
            onSubmitEditing={() => onNext?.(product)}
          />
          {(isInvalid || notes.length > 0) && (
            <Text
              variant="small"
              color={isInvalid ? 'danger' : 'textSecondary'}
              align="right"
            >
              {isInvalid ? 'Not a price' : notes.join(' ')}
            </Text>
          )}
        </Column>
      }
    >
      {!product.active && <Badge label="Inactive" />}
    </ListRow>
  );
}

export const PriceRow = memo(PriceRowContent);

const useStyles = createStylesHook(colors => ({
  field: { width: 104 },
  box: { minHeight: MIN_TOUCH_SIZE + 2, gap: 2, paddingHorizontal: 10 },
  changed: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warningFill,
  },
  input: { textAlign: 'right', fontFamily: fonts.regular },
  filledInput: { fontFamily: fonts.bold },
}));
