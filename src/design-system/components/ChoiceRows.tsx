import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { radius, shadows } from '../tokens/layout';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  isChecked: boolean;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
  isChecked,
  role = 'radio',
  ...props
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={15} />}
    </View>
  );
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={indicator}
      {...props}
    />
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        props.disabled && styles.disabled,
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  radio: { borderRadius: radius.full },
  checkbox: { borderRadius: radius.badge },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  disabled: { opacity: 0.4 },
}));
