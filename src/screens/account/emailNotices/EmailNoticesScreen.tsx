import type { ReactNode } from 'react';
import { useGetNoticePreferencesQuery } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryView } from '../../../components/QueryView';
import {
  Header,
  IconTile,
  RowGroup,
  Screen,
  ScreenScroll,
  SummaryCard,
  SwitchRow,
  Text,
  useIsNarrow,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { NOTICE_OPTIONS } from './noticeOptions';
import { useNoticeChoices } from './useNoticeChoices';

export function EmailNoticesScreen(): ReactNode {
  const { user, membership } = useActiveContext();
  const isNarrow = useIsNarrow();
  const query = useGetNoticePreferencesQuery();
  const { choices, error, saveChoice } = useNoticeChoices();
  return (
    <Screen
      header={
        <Header
          title="Email notices"
          subtitle={`${membership.supplier.name} · ${membership.customerName}`}
        />
      }
      footer={<ErrorBanner error={error} />}
    >
      <QueryView query={query}>
        {({ disabledKinds }) => (
          <ScreenScroll onRefresh={query.refetch}>
            <SummaryCard gap="none">
              <Text variant="caption" color="onGradientSecondary">
                Sent to
              </Text>
              <Text variant="heading" color="onGradient">
                {user.email}
              </Text>
            </SummaryCard>
            <RowGroup>
              {NOTICE_OPTIONS.map(({ kind, title, subtitle, icon, tone }) => (
                <SwitchRow
                  key={kind}
                  leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
                  title={title}
                  subtitle={subtitle}
                  value={choices[kind] ?? !disabledKinds.includes(kind)}
                  onChange={isEnabled => saveChoice(kind, isEnabled)}
                />
              ))}
            </RowGroup>
            <Text variant="caption" align="center">
              Your colleagues choose their own notices.
            </Text>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
