import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, Boolean(fieldProps.errorMessage) && styles.invalid]}
      >
        <Text
          variant="bodyMedium"
          color={valueText ? 'text' : 'placeholder'}
          numberOfLines={2}
          fill
        >
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} color="textSecondary" size={18} />
      </Touchable>
    </Field>
  );
}
