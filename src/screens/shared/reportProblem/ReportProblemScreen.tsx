import type { ReactNode } from 'react';
import { QueryList } from '../../../components/QueryList';
import {
  ActionBar,
  Button,
  Header,
  Screen,
  SectionTitle,
} from '../../../design-system';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/quantities';
import type { ScreenProps } from '../../../navigation/routeParams';
import { ProblemLineRow } from './ProblemLineRow';
import { useProblemForm } from './useProblemForm';

/** A customer's report of a problem with a delivered order, or a credit that staff raise on it. */
export function ReportProblemScreen({
  route,
}: ScreenProps<'ReportProblem'>): ReactNode {
  const form = useProblemForm(route.params.orderId);
  const invoice = form.query.currentData;
  return (
    <Screen
      header={
        <Header
          title={form.isStaff ? 'Raise a credit' : 'Report a problem'}
          subtitle={
            invoice && `Order ${invoice.orderNumber} · ${invoice.reference}`
          }
        />
      }
      footer={
        invoice && (
          <ActionBar
            summary={{
              label: formatCount(form.problemCount, 'product'),
              value: formatMoney(form.totalMinor),
            }}
          >
            <Button
              label="Continue"
              fill
              disabled={form.problemCount === 0}
              onPress={form.submitReport}
            />
          </ActionBar>
        )
      }
    >
      <QueryList
        query={form.query}
        items={invoice?.lines}
        getKey={line => line.productId}
        header={
          invoice && (
            <SectionTitle
              title={
                form.isStaff
                  ? 'Which products are you crediting?'
                  : 'Which products had a problem?'
              }
            />
          )
        }
        renderItem={line => (
          <ProblemLineRow
            line={line}
            problem={form.getProblem(line.productId)}
            onChange={problem => form.setProblem(line.productId, problem)}
          />
        )}
      />
    </Screen>
  );
}
