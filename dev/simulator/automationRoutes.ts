import { Hono } from 'hono';

import type { Device } from './device';
import { findRecord, readJsonBody, type ApiEnvironment } from './routing';
import { createProfileSchema, createRuleSchema, FieldErrors, validateBody } from './validation';

function createRecordId(device: Device, prefix: string): string {
  device.createdRecordCount += 1;
  return `${prefix}-${device.createdRecordCount}`;
}

export const profileRoutes = new Hono<ApiEnvironment>()
  .get('/', (context) => context.json(context.env.device.state.profiles))
  .post('/', async (context) => {
    const body = await readJsonBody(context);
    const { device } = context.env;
    const draft = validateBody(createProfileSchema(device.state.profiles), body);
    const profile = { ...draft, id: createRecordId(device, 'profile'), active: false };
    device.state.profiles.push(profile);
    return context.json(profile, 201);
  })
  .put('/:id', async (context) => {
    const body = await readJsonBody(context);
    const { profiles } = context.env.device.state;
    const previous = findRecord(profiles, context.req.param('id'));
    const draft = validateBody(createProfileSchema(profiles.filter((other) => other !== previous)), body);
    const profile = { ...draft, id: previous.id, active: previous.active };
    profiles[profiles.indexOf(previous)] = profile;
    return context.json(profile);
  })
  .delete('/:id', (context) => {
    const { profiles } = context.env.device.state;
    const profile = findRecord(profiles, context.req.param('id'));
    if (profile.active) {
      throw new FieldErrors({ active: 'The active profile cannot be deleted' });
    }
    profiles.splice(profiles.indexOf(profile), 1);
    return context.body(null, 204);
  })
  .post('/:id/apply', (context) => {
    const { profiles } = context.env.device.state;
    const appliedProfile = findRecord(profiles, context.req.param('id'));
    for (const profile of profiles) {
      profile.active = profile === appliedProfile;
    }
    return context.body(null, 204);
  });

export const ruleRoutes = new Hono<ApiEnvironment>()
  .get('/', (context) => context.json(context.env.device.state.rules))
  .post('/', async (context) => {
    const body = await readJsonBody(context);
    const { device } = context.env;
    const draft = validateBody(createRuleSchema(device.state.rules, device.state), body);
    const rule = { ...draft, id: createRecordId(device, 'rule'), lastTriggeredAt: null };
    device.state.rules.push(rule);
    return context.json(rule, 201);
  })
  .put('/:id', async (context) => {
    const body = await readJsonBody(context);
    const { state, ruleStates } = context.env.device;
    const previous = findRecord(state.rules, context.req.param('id'));
    const draft = validateBody(
      createRuleSchema(
        state.rules.filter((other) => other !== previous),
        state,
      ),
      body,
    );
    const rule = { ...draft, id: previous.id, lastTriggeredAt: previous.lastTriggeredAt };
    state.rules[state.rules.indexOf(previous)] = rule;
    ruleStates.delete(rule.id);
    return context.json(rule);
  })
  .delete('/:id', (context) => {
    const { rules } = context.env.device.state;
    rules.splice(rules.indexOf(findRecord(rules, context.req.param('id'))), 1);
    return context.body(null, 204);
  });
