import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCountOpenProblemReportsQuery } from '../../../api/api.generated';
import {
  Badge,
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionTitle,
  type Tone,
  useIsWide,
} from '../../../design-system';
import { useRevalidation } from '../../../hooks/useRevalidation';
import {
  createMenuColumns,
  type MenuItem,
  type MenuSection,
} from './menuSections';

function MenuRow({ item, tone }: { item: MenuItem; tone: Tone }): ReactNode {
  const navigation = useNavigation();
  const { title, subtitle, icon, openCount, action } = item;
  const badgeLabel = openCount ? `${openCount} open` : undefined;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      accessibilityDetails={[badgeLabel]}
      trailing={badgeLabel && <Badge label={badgeLabel} tone="warning" />}
      onPress={() => navigation.dispatch(action)}
    />
  );
}

function MenuGroup({ section }: { section: MenuSection }): ReactNode {
  return (
    <>
      <SectionTitle title={section.title} />
      <RowGroup>
        {section.items.map(item => (
          <MenuRow key={item.title} item={item} tone={section.tone} />
        ))}
      </RowGroup>
    </>
  );
}

export function AdminMenu(): ReactNode {
  const isWide = useIsWide();
  const reportQuery = useCountOpenProblemReportsQuery();
  useRevalidation(reportQuery);
  const openReportCount = reportQuery.currentData?.count ?? 0;
  const columns = createMenuColumns(openReportCount).map((sections, index) => (
    <Column key={index} gap="md" fill={isWide}>
      {sections.map(section => (
        <MenuGroup key={section.title} section={section} />
      ))}
    </Column>
  ));
  return isWide ? (
    <Row align="flex-start" gap="lg">
      {columns}
    </Row>
  ) : (
    columns
  );
}
