import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CollapsibleCardProps {
  readonly title: string;
  readonly isInitiallyExpanded?: boolean;
  /** Keeps the card expanded, for content that shows an error. */
  readonly isForcedOpen?: boolean;
  readonly children: ReactNode;
}

export function CollapsibleCard({
  title,
  isInitiallyExpanded = false,
  isForcedOpen = false,
  children,
}: CollapsibleCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isOpen = isExpanded || isForcedOpen;
  return (
    <Card gap={12}>
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        hitSlop={12}
        onPress={() => setIsExpanded(!isOpen)}
        style={styles.header}
      >
        <AppText variant="emphasis">{title}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen ? children : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 28,
  },
});
