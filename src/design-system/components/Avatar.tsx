import type { ReactNode } from 'react';
import { useColors } from '../theme';
import { Column } from './Flex';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.split(/[\s&]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');
}

export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.35,
    backgroundColor: useColors().navy,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      <Text
        variant={size > 48 ? 'title' : 'label'}
        color="gold"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
