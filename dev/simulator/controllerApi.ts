import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as yup from 'yup';

import { OVERRIDE_MINUTES } from '../../src/domain/channel';
import { roundTo } from '../../src/domain/number';
import { MINUTE_MS } from '../../src/domain/time';
import { runAutomation } from './automation';
import { profileRoutes, ruleRoutes } from './automationRoutes';
import { getControllerTimeMs, issueToken } from './device';
import { listHistoryPoints } from './history';
import { createHttpError, findRecord, readJsonBody, type ApiEnvironment } from './routing';
import { createCommandSchema, FieldErrors, validateBody } from './validation';
import { formatTimestamp } from './wireFormat';

const loginSchema = yup.object({ password: yup.string().defined() }).required();
const timestampSchema = yup.string().required().datetime('Must be a UTC ISO timestamp');
const historyQuerySchema = yup.object({ from: timestampSchema, to: timestampSchema });
const dateSchema = yup
  .string()
  .required()
  .matches(/^\d{4}-\d\d-\d\d$/, 'Must be YYYY-MM-DD');
const energyQuerySchema = yup.object({ from: dateSchema, to: dateSchema });

/** The controller's HTTP API. It holds no state: each request is passed its `device`. */
export const controllerApi = new Hono<ApiEnvironment>()
  .onError((error, context) => {
    if (error instanceof FieldErrors) {
      return context.json({ errors: error.errors }, 422);
    }
    if (error instanceof HTTPException) {
      return error.getResponse();
    }
    return context.json({ error: error.message }, 500);
  })
  .post('/api/login', async (context) => {
    const { definition } = context.env.device;
    if (validateBody(loginSchema, await readJsonBody(context)).password !== definition.password) {
      throw createHttpError(401, 'Invalid password.');
    }
    const token = issueToken(context.env.device);
    return context.json({ token, serial: definition.serial, fw: definition.firmwareVersion });
  })
  .use('/api/*', (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1];
    if (token === undefined || !context.env.device.tokens.has(token)) {
      throw createHttpError(401, 'Invalid token.');
    }
    return next();
  })
  .get('/api/sensors', (context) => context.json(context.env.device.state.sensors))
  .get('/api/sensors/:id/history', (context) => {
    const { device } = context.env;
    const sensor = findRecord(device.state.sensors, context.req.param('id'));
    const { from, to } = validateBody(historyQuerySchema, context.req.query());
    return context.json(listHistoryPoints(device, sensor, Date.parse(from), Date.parse(to)));
  })
  .get('/api/channels', (context) => context.json(context.env.device.state.channels))
  .patch('/api/channels/:id', async (context) => {
    const { device } = context.env;
    const channel = findRecord(device.state.channels, context.req.param('id'));
    const command = validateBody(createCommandSchema(channel), await readJsonBody(context));
    const { on = channel.on, level = channel.level, overrideMin = OVERRIDE_MINUTES.default } = command;
    if (overrideMin === 0) {
      channel.mode = 'Profile';
      runAutomation(device);
    } else {
      const overrideUntil = formatTimestamp(getControllerTimeMs(device) + overrideMin * MINUTE_MS);
      Object.assign(channel, { on, level, mode: 'Manual', overrideUntil });
    }
    return context.json(channel);
  })
  .route('/api/profiles', profileRoutes)
  .route('/api/rules', ruleRoutes)
  .get('/api/energy', (context) => {
    const { from, to } = validateBody(energyQuerySchema, context.req.query());
    const records = context.env.device.state.energy.filter(({ date }) => date >= from && date <= to);
    return context.json(
      records.map((record) => ({
        ...record,
        kWh: record.kWh && roundTo(record.kWh, 3),
        runtimeMin: Math.round(record.runtimeMin),
      })),
    );
  });
