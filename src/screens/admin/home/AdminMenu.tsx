import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionTitle,
  useIsWide,
} from '../../../design-system';
import { MENU_COLUMNS, type MenuSection } from './menuSections';

function MenuGroup({ section }: { section: MenuSection }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={section.title} />
      <RowGroup>
        {section.items.map(({ title, subtitle, icon, action }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone={section.tone} />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.dispatch(action)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AdminMenu(): ReactNode {
  const isWide = useIsWide();
  const columns = MENU_COLUMNS.map((sections, index) => (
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
