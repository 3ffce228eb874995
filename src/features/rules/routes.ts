import { RuleEditorScreen } from './editor/RuleEditorScreen';

export const ruleRoutes = { RuleEditor: RuleEditorScreen };
