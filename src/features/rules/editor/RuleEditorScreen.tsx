import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { RecordEditor } from '../../../components/records/RecordEditor';

import { hasAllNumbers, type PartialRule } from '../../../domain/rules/partialRule';
import type { Rule, RuleDraft } from '../../../domain/rules/rule';
import { createRuleFormValues, readRuleForm, type RuleFormValues } from '../../../domain/rules/ruleForm';
import {
  createRuleFormSchema,
  findDependentField,
  findErrorField,
} from '../../../domain/rules/ruleFormSchema';
import { useFormatter } from '../../../state/ControllerScope';
import { RULE_TYPE } from '../../../state/records/recordTypes';
import { useRecordForm } from '../../../state/records/useRecordForm';
import { BacktestCard } from '../backtest/BacktestCard';
import { RuleSentence } from '../RuleSentence';
import { useDraftRule, type RuleFormProps } from '../useDraftRule';
import { useEquipment } from '../useEquipment';
import { ActionCard } from './ActionCard';
import { ActiveHoursCard } from './ActiveHoursCard';
import { ConditionCard } from './ConditionCard';
import { NameCard } from './NameCard';
import { RuleWarnings } from './RuleWarnings';

type RuleEditorScreenProps = StaticScreenProps<{
  controllerId: string;
  /** A saved rule to edit, or the initial values of a new one. */
  rule: Rule | PartialRule;
}>;

function LiveSentence(props: RuleFormProps): ReactElement {
  const rule = useDraftRule(props, { name: '', enabled: true, cooldownMin: '' });
  return <RuleSentence rule={rule} equipment={props.context.equipment} isLarge />;
}

export function RuleEditorScreen({ route }: RuleEditorScreenProps): ReactElement {
  const { rule } = route.params;
  const savedRule = 'id' in rule ? rule : null;
  const equipment = useEquipment();
  const formatter = useFormatter();
  const context = useMemo(() => ({ initialRule: rule, equipment, formatter }), [rule, equipment, formatter]);
  const form = useRecordForm<RuleFormValues>({
    defaultValues: createRuleFormValues(context),
    resolver: yupResolver(createRuleFormSchema(context)),
    findDependentField,
  });

  function toDraft(values: RuleFormValues, sourceRule: Rule | null): RuleDraft {
    const draft = readRuleForm(values, { ...context, initialRule: sourceRule ?? rule });
    if (!hasAllNumbers(draft)) {
      throw new Error('toDraft requires values that the rule form schema accepts');
    }
    return draft;
  }

  return (
    <RecordEditor
      type={RULE_TYPE}
      title={rule.name || 'New rule'}
      initialItem={savedRule}
      form={form}
      toDraft={toDraft}
      toValues={(initialRule) => createRuleFormValues({ ...context, initialRule })}
      findFieldName={(errorKey) => findErrorField(errorKey, form.getValues())}
    >
      <LiveSentence form={form} context={context} />
      <ConditionCard form={form} context={context} />
      <ActionCard form={form} context={context} />
      <RuleWarnings form={form} context={context} ruleId={savedRule?.id} />
      <BacktestCard form={form} context={context} />
      <ActiveHoursCard form={form} context={context} />
      <NameCard control={form.control} />
    </RecordEditor>
  );
}
