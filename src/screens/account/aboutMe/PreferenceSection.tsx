import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
  SegmentedControl,
  spacing,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function AppearanceRow(): ReactNode {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <>
      <ListRow
        leading={<IconTile icon={SunMoon} tone="purple" />}
        title="Appearance"
        subtitle="Auto follows your device"
      />
      <View style={styles.control}>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value =>
            dispatch(preferencesChanged({ appearance: value }))
          }
        />
      </View>
    </>
  );
}

export function PreferenceSection(): ReactNode {
  const navigation = useNavigation();
  const { membership } = useActiveContext();
  return (
    <>
      <SectionTitle title="Preferences" />
      <RowGroup>
        {membership.role === 'customer' && (
          <ListRow
            leading={<IconTile icon={Bell} tone="orange" />}
            title="Email notices"
            subtitle="Orders, deliveries and invoices"
            onPress={() => navigation.navigate('EmailNotices')}
          />
        )}
        <AppearanceRow />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
