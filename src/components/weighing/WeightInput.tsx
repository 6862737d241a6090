import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  type ColorName,
  createStylesHook,
  fonts,
  Icon,
  type IconComponent,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  Text,
  useColors,
} from '../../design-system';
import { formatQuantity } from '../../domain/quantities';
import { PROXY_INPUT_ID } from '../../hooks/useRowFocus';
import type {
  WeightEntry,
  WeightHandlers,
  WeightInputState,
} from './useWeightEntry';
import type { WeightField, WeightStatus } from './weightFields';

interface Appearance {
  icon: IconComponent;
  iconColor: ColorName;
  borderColor: ColorName;
  backgroundColor: ColorName;
}

// prettier-ignore
const APPEARANCES: Record<WeightStatus | 'editing', Appearance> = {
  editing:     { icon: Scale,         iconColor: 'brand',         borderColor: 'brand',        backgroundColor: 'brandTint' },
  missing:     { icon: Scale,         iconColor: 'textSecondary', borderColor: 'borderStrong', backgroundColor: 'background' },
  valid:       { icon: Check,         iconColor: 'success',       borderColor: 'track',        backgroundColor: 'background' },
  unconfirmed: { icon: TriangleAlert, iconColor: 'warning',       borderColor: 'warningFill',  backgroundColor: 'warningTint' },
  invalid:     { icon: CircleAlert,   iconColor: 'danger',        borderColor: 'danger',       backgroundColor: 'dangerTint' },
};

const KEYPAD_PROPS = {
  inputMode: 'decimal',
  returnKeyType: 'next',
  submitBehavior: 'submit',
  disableFullscreenUI: true,
  maxLength: 10,
} as const;

interface WeightInputProps {
  field: WeightField;
  state: WeightInputState;
  handlers: WeightHandlers;
}

function getAppearance(
  status: WeightStatus,
  state: WeightInputState,
): Appearance {
  if (state === 'rejected' && status === 'missing') {
    return APPEARANCES.invalid;
  }
  return APPEARANCES[state === 'active' ? 'editing' : status];
}

/** Takes the remaining width of a row. */
export function WeightInput({
  field,
  state,
  handlers,
}: WeightInputProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { icon, iconColor, borderColor, backgroundColor } = getAppearance(
    field.status,
    state,
  );
  return (
    <View
      style={[
        styles.box,
        {
          borderColor: colors[borderColor],
          backgroundColor: colors[backgroundColor],
        },
      ]}
    >
      <Row
        aria-hidden
        justify="space-between"
        style={[StyleSheet.absoluteFill, styles.adornments]}
      >
        <Icon icon={icon} color={iconColor} size={18} />
        <Text variant="caption" allowFontScaling={false}>
          kg
        </Text>
      </Row>
      <TextInput
        // Without a key, a recycled row would carry the focus to another line's weight.
        key={field.id}
        ref={input => handlers.registerInput(field.id, input)}
        aria-label={`Weight for ${field.name}`}
        accessibilityHint="In kilograms"
        value={field.text}
        placeholder={`est. ${formatQuantity(field.estimateKg)}`}
        placeholderTextColor={colors.textSecondary}
        // Text typed just before Next hands over the focus must not be selected and overwritten.
        selectTextOnFocus={state !== 'active'}
        maxFontSizeMultiplier={1.3}
        onChangeText={text => handlers.setText(field.id, text)}
        onFocus={() => handlers.setActiveId(field.id)}
        onSubmitEditing={handlers.focusNextField}
        style={[styles.input, field.text === '' && styles.emptyInput]}
        {...KEYPAD_PROPS}
      />
    </View>
  );
}

/** An invisible input that edits the active field while the list scrolls to it. */
export function WeightInputProxy({ entry }: { entry: WeightEntry }): ReactNode {
  const styles = useStyles();
  const { activeField: field, handlers } = entry;
  return (
    <TextInput
      ref={input => handlers.registerInput(PROXY_INPUT_ID, input)}
      aria-label="Current weight"
      caretHidden
      value={field?.text ?? ''}
      onChangeText={text => field && handlers.setText(field.id, text)}
      onSubmitEditing={handlers.focusNextField}
      style={styles.proxy}
      {...KEYPAD_PROPS}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  box: { flex: 1, borderWidth: 1, borderRadius: radius.control },
  adornments: { paddingHorizontal: 12 },
  // The input covers the adornments, so the whole box is its touch target.
  input: {
    position: 'relative',
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingHorizontal: 34,
    textAlign: 'right',
    fontFamily: fonts.bold,
    fontSize: 20,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  proxy: {
    position: 'absolute',
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    opacity: 0,
  },
  emptyInput: { fontFamily: fonts.regular, fontSize: 16 },
}));
