import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { useTextFit } from '../theme/TextFit';
import { AppText } from './AppText';
import { Circle } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { NotebookDrawing } from './NotebookDrawing';

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  /** Replaces the notebook drawing. */
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** The actions. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'info',
  children,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTextFit();
  const picture = icon ? (
    <Circle tone={tone} size={72}>
      <Icon name={icon} color={TONES[tone].foreground} size={36} />
    </Circle>
  ) : (
    <NotebookDrawing />
  );
  return (
    <Column gap={20} style={styles.container}>
      <Column gap={6} style={styles.centered}>
        {isLargeText ? null : picture}
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

export function NoSearchResult({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.search.noResultTitle')}
      message={t('common.search.noResultMessage', { query: query.trim() })}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 28, paddingBottom: 12 },
  centered: { alignItems: 'center' },
  title: { marginTop: 3 },
});
