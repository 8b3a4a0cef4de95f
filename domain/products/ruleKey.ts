import type { Product, TemplateComponent } from './schema';

/** Returns the last part of the translation key of a rule. For an implant, `perKit` is worded "per implant". */
export function getRuleKey(ruleType: TemplateComponent['ruleType'], group: Product['group']) {
  return ruleType === 'perKit' && group === 'implant' ? 'perImplant' : ruleType;
}
