import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MenuRow, type MenuRowProps } from '../../../components/MenuRow';

export function SuggestionList({
  suggestions,
}: {
  suggestions: readonly MenuRowProps[];
}): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <Card gap={0} style={{ paddingVertical: 4, paddingHorizontal: 12 }}>
      {suggestions.map((suggestion, index) => (
        <MenuRow
          key={index}
          leading={<Icon name="history" color="textSecondary" size={20} />}
          trailing={null}
          {...suggestion}
        />
      ))}
    </Card>
  );
}
