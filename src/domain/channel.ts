export const CHANNEL_KINDS = ['Light', 'Fan', 'Relay'] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

export const CHANNEL_MODES = ['Manual', 'Profile', 'Rule'] as const;
export type ChannelMode = (typeof CHANNEL_MODES)[number];

export interface Channel {
  id: string;
  kind: ChannelKind;
  index: number;
  label: string;
  on: boolean;
  level: number | null;
  dimmable: boolean;
  ratedWatts: number | null;
  mode: ChannelMode;
  overrideUntilMs: number | null;
}

export const FULL_LEVEL = 100;

export const OVERRIDE_MINUTES = { min: 5, max: 720, default: 60 } as const;

export type ChannelCommand =
  /** `level` is null for a channel that is not dimmable. */
  { type: 'override'; on: boolean; level: number | null; overrideMin: number } | { type: 'release' };
