import type { ReactNode } from 'react';
import {
  Card,
  Column,
  type IconComponent,
  IconTile,
  Row,
  Text,
  type Tone,
} from '../../design-system';

interface FormCardProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  description?: string;
  children: ReactNode;
}

/** A titled group of fields. */
export function FormCard({
  icon,
  tone,
  title,
  description,
  children,
}: FormCardProps): ReactNode {
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={40} />
        <Column fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
