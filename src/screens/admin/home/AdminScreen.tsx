import type { ReactNode } from 'react';
import { useGetSetupStatusQuery } from '../../../api/api.generated';
import { QueryBoundary } from '../../../components/QueryView';
import { TabHeader } from '../../../components/TabHeader';
import { Screen, ScreenScroll } from '../../../design-system';
import { AdminMenu } from './AdminMenu';
import { BusinessCard } from './BusinessCard';
import { SetupChecklist } from './SetupChecklist';
import { SETUP_STEPS } from './setupSteps';

/** The menu needs no data, so it does not wait for the set-up status. */
export function AdminScreen(): ReactNode {
  const query = useGetSetupStatusQuery();
  const status = query.currentData;
  const nextStep = SETUP_STEPS.find(step => !status?.[step.statusKey]);
  return (
    <Screen header={<TabHeader title="Admin" />}>
      <QueryBoundary query={query}>
        <ScreenScroll onRefresh={query.refetch}>
          {status && nextStep ? (
            <SetupChecklist status={status} nextStep={nextStep} />
          ) : (
            <BusinessCard isSetupComplete={!nextStep} />
          )}
          <AdminMenu />
        </ScreenScroll>
      </QueryBoundary>
    </Screen>
  );
}
