import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { PartialRule } from '../../domain/rules/partialRule';
import { readRuleForm, type RuleFormContext, type RuleFormValues } from '../../domain/rules/ruleForm';

export interface RuleFormProps {
  form: UseFormReturn<RuleFormValues>;
  context: RuleFormContext;
}

/** Returns the rule in the form. `fixedValues` replace the fields whose changes must not cause a render. */
export function useDraftRule(
  { form, context }: RuleFormProps,
  fixedValues: Partial<RuleFormValues>,
): PartialRule {
  const values = useWatch({
    control: form.control,
    compute: (formValues: RuleFormValues) => ({ ...formValues, ...fixedValues }),
  });
  return useMemo(() => readRuleForm(values, context), [values, context]);
}
