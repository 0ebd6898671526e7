import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import type { CustomerFormValues } from '../../domain/debts/customerForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

interface AccountFormState {
  readonly form: UseFormReturn<CustomerFormValues>;
  /** Call after saving, or leaving asks about unsaved input. */
  readonly allowLeaving: () => void;
}

export function useAccountForm(
  schema: ObjectSchema<CustomerFormValues>,
  defaultValues: CustomerFormValues,
): AccountFormState {
  const form = useForm<CustomerFormValues>({ defaultValues, resolver: yupResolver(schema) });
  const { isDirty } = useFormState({ control: form.control });
  return { form, allowLeaving: useLeaveGuard(isDirty) };
}
