import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createRuleFormValues,
  type RuleFormContext,
  type RuleFormValues,
} from '../../../domain/rules/ruleForm';
import { createRuleFormSchema } from '../../../domain/rules/ruleFormSchema';

/** By field name: the other field whose error a change can resolve. */
const DEPENDENT_FIELDS: Record<string, keyof RuleFormValues> = {
  sensorId: 'threshold',
  channelId: 'action',
  activeFrom: 'activeTo',
  activeTo: 'activeFrom',
};

export function useRuleForm(context: RuleFormContext): UseFormReturn<RuleFormValues> {
  const resolver = useMemo(() => yupResolver(createRuleFormSchema(context)), [context]);
  const form = useForm({ defaultValues: createRuleFormValues(context), resolver, mode: 'onTouched' });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name = '' }) => {
          const dependentField = DEPENDENT_FIELDS[name];
          if (dependentField && form.getFieldState(dependentField).invalid) {
            void form.trigger(dependentField);
          }
        },
      }),
    [form],
  );

  return form;
}
