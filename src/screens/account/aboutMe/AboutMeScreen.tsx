import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SignOutButton } from '../../../components/account/SignOutButton';
import { UnsentRecordsBanner } from '../../../components/runs/UnsentRecordsBanner';
import { TabHeader } from '../../../components/TabHeader';
import {
  Column,
  Screen,
  ScreenScroll,
  Text,
  useIsWide,
} from '../../../design-system';
import { useAppConfig } from '../../../hooks/useAppConfig';
import { MembershipSection } from './MembershipSection';
import { PreferenceSection } from './PreferenceSection';
import { PrivacySection } from './PrivacySection';
import { ProfileCard } from './ProfileCard';
import { SecuritySection } from './SecuritySection';

export function AboutMeScreen(): ReactNode {
  const { appVersion } = useAppConfig();
  const isWide = useIsWide();
  return (
    <Screen header={<TabHeader title="About me" />}>
      <ScreenScroll>
        <UnsentRecordsBanner />
        <ProfileCard />
        <Column gap="md" style={isWide && styles.columns}>
          <Column gap="md" fill={isWide}>
            <MembershipSection />
            <PreferenceSection />
          </Column>
          <Column gap="md" fill={isWide}>
            <SecuritySection />
            <PrivacySection />
            <SignOutButton />
            <Text variant="caption" align="center">
              Dawnrun {appVersion}
            </Text>
          </Column>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
