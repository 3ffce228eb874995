import type { ChannelCommand } from '../domain/channel';
import { clampVpd } from '../domain/vpd';
import type { ControllerClient } from './controllerClient';
import { ControllerClock } from './controllerClock';
import { parseChannels, parseCommandResponse } from './parseChannels';
import { parseEnergy } from './parseEnergy';
import { parseHistory } from './parseHistory';
import { parseProfiles } from './parseProfiles';
import { parseRules } from './parseRules';
import { parseSensors } from './parseSensors';
import { createRecordCollection, mergeFlatDraft, mergeProfileDraft } from './recordCollection';
import { RequestError } from './requestError';
import type { ParseContext } from './schemaFields';
import { Transport, type TransportOptions } from './transport';

function createCommandBody(command: ChannelCommand): object {
  if (command.type === 'release') {
    return { overrideMin: 0 };
  }
  const { on, level, overrideMin } = command;
  return level === null ? { on, overrideMin } : { on, level, overrideMin };
}

export function createHttpControllerClient(
  serial: string,
  transportOptions: TransportOptions,
): ControllerClient {
  const transport = new Transport(transportOptions);
  const clock = new ControllerClock();

  function getContext(): ParseContext {
    return { serial, clockOffsetMs: clock.offsetMs };
  }

  return {
    async poll(signal) {
      const [sensorsBody, channelsBody] = await transport.sendPoll(['sensors', 'channels'], signal);
      const sensors = clock.synchronize(parseSensors(sensorsBody, serial), Date.now());
      return { sensors, channels: parseChannels(channelsBody, getContext()), clockOffsetMs: clock.offsetMs };
    },

    async sendCommand(channelId, command) {
      const path = `channels/${encodeURIComponent(channelId)}`;
      const body = await transport.sendWrite({ method: 'PATCH', path, body: createCommandBody(command) });
      return parseCommandResponse(body, channelId, getContext());
    },

    async getHistory({ id, type, reportsFahrenheit }, range, options) {
      const clockOffsetMs = clock.offsetMs;
      const query = new URLSearchParams({
        from: new Date(range.startMs - clockOffsetMs).toISOString(),
        to: new Date(range.endMs - clockOffsetMs).toISOString(),
      });
      const body = await transport.sendRead(`sensors/${encodeURIComponent(id)}/history?${query}`, options);
      const series = parseHistory(body, { range, clockOffsetMs, reportsFahrenheit });
      if (!series) {
        throw new RequestError({ kind: 'unexpectedResponse' });
      }
      return type === 'VPD' ? { ...series, values: series.values.map(clampVpd) } : series;
    },

    async getEnergy(range, options) {
      const query = new URLSearchParams({ from: range.firstDate, to: range.lastDate });
      return parseEnergy(await transport.sendRead(`energy?${query}`, options), range);
    },

    profiles: createRecordCollection(transport, {
      path: 'profiles',
      parseItems: (body) => parseProfiles(body, getContext()),
      mergeDraft: mergeProfileDraft,
    }),

    async applyProfile(id) {
      await transport.sendWrite({ method: 'POST', path: `profiles/${encodeURIComponent(id)}/apply` });
    },

    rules: createRecordCollection(transport, {
      path: 'rules',
      parseItems: (body) => parseRules(body, getContext()),
      mergeDraft: mergeFlatDraft,
    }),

    cancelWaitingWrites: () => transport.cancelWaitingWrites(),
    setReadsPaused: (isPaused) => transport.setReadsPaused(isPaused),
    close: () => transport.close(),
  };
}
