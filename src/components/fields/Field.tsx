import type { ReactElement, ReactNode } from 'react';

import type { Localizable } from '../../domain/Message';
import { formatMessage } from '../../formatters/formatMessage';
import { FIELD_HEIGHT, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText, Caption } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { useIosAnnouncement } from '../useIosAnnouncement';

export interface FieldProps {
  readonly label: string;
  readonly isRequired?: boolean;
  readonly hint?: string;
  readonly error?: Localizable;
}

export function FieldError({ message }: { message: Localizable }): ReactElement {
  const text = formatMessage(message);
  useIosAnnouncement(text);
  return (
    <Row gap={4} role="alert" aria-live="polite" style={{ alignItems: 'flex-start' }}>
      <Icon name="alert-circle-outline" color="danger" size={17} />
      <Caption color="danger">{text}</Caption>
    </Row>
  );
}

/** Puts a visible label above a control, and its error or hint below. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={4}>
      <Caption weight="medium">
        {label}
        {isRequired ? (
          <AppText variant="caption" color="danger">
            {' *'}
          </AppText>
        ) : null}
      </Caption>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

/** The filled pill that text inputs and pickers share. */
export const usePillStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 15,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
