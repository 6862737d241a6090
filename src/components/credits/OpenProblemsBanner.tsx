import { useNavigation } from '@react-navigation/native';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { useCountOpenProblemReportsQuery } from '../../api/api.generated';
import { Banner } from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { useRevalidation } from '../../hooks/useRevalidation';

/** Tells staff that customers are waiting for an answer. Nothing is shown when none is. */
export function OpenProblemsBanner(): ReactNode {
  const navigation = useNavigation();
  const query = useCountOpenProblemReportsQuery();
  useRevalidation(query);
  const openCount = query.currentData?.count ?? 0;
  return (
    openCount > 0 && (
      <Banner
        icon={MessageSquareWarning}
        message={`${formatCount(openCount, 'problem')} reported`}
        action={{
          label: 'Answer',
          onPress: () => navigation.navigate('ProblemReports'),
        }}
      />
    )
  );
}
