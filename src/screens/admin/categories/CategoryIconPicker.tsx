import type { ReactNode } from 'react';
import type { CategoryIcon } from '../../../api/api.generated';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import {
  createStylesHook,
  IconTile,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';

const OPTIONS = (Object.keys(CATEGORY_ICONS) as CategoryIcon[]).map(icon => ({
  icon,
  label: icon.charAt(0).toUpperCase() + icon.slice(1),
}));

interface CategoryIconPickerProps {
  value: CategoryIcon;
  onChange: (icon: CategoryIcon) => void;
}

export function CategoryIconPicker({
  value,
  onChange,
}: CategoryIconPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label="Icon"
      wrap
      gap="none"
      justify="space-between"
    >
      {OPTIONS.map(({ icon, label }) => (
        <Touchable
          key={icon}
          role="radio"
          aria-checked={icon === value}
          label={`${label} icon`}
          onPress={() => onChange(icon)}
          style={[styles.option, icon === value && styles.selected]}
        >
          <IconTile {...CATEGORY_ICONS[icon]} />
          <Text
            variant="small"
            color={icon === value ? 'brand' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    width: '25%',
    minWidth: 76,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.brand },
}));
