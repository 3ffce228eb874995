import { roundToDisplayPrecision, type Formatter } from '../../domain/formatter';
import { getHumidityRange } from '../../domain/insights/vpdAdvice';
import { clampNumber } from '../../domain/number';
import { getRangePosition } from '../../domain/profiles/targets';
import type { ValueRange } from '../../domain/sensor';
import { calculateVpd } from '../../domain/vpd';

export interface Air {
  temperatureC: number;
  humidity: number;
  isLive: boolean;
}

interface Advice {
  text: string;
  advisedHumidity: number | null;
}

export function getHumidityAdvice(
  { temperatureC, humidity, isLive }: Air,
  vpdRange: ValueRange | null,
  formatter: Formatter,
): Advice {
  const temperatureText = formatter.formatValueWithUnit({ type: 'Temperature', unit: '' }, temperatureC);
  const airText = `${temperatureText} and ${formatter.formatValue('Humidity', humidity)}\u00a0%`;
  if (!isLive) {
    return { text: `Not live. The last readings were ${airText}.`, advisedHumidity: null };
  }
  if (!vpdRange) {
    return {
      text: `Now ${airText}. Without a profile, there is no range to aim for.`,
      advisedHumidity: null,
    };
  }
  const humidityRange = getHumidityRange(temperatureC, vpdRange);
  if (!humidityRange) {
    return {
      text: `At ${temperatureText}, no humidity brings VPD into range. Warm the air.`,
      advisedHumidity: null,
    };
  }
  const { min, max } = humidityRange;
  const position = getRangePosition(
    roundToDisplayPrecision('VPD', calculateVpd(temperatureC, humidity)),
    vpdRange,
  );
  if (position === 'inRange') {
    return {
      text: `VPD is in range. At ${temperatureText}, keep humidity at ${min}–${max}\u00a0%.`,
      advisedHumidity: null,
    };
  }
  const change = `${position === 'high' ? 'raise' : 'lower'} humidity from ${formatter.formatNumber(humidity)}\u00a0%`;
  return {
    text: `VPD is too ${position}. At ${temperatureText}, ${change} to ${min}–${max}\u00a0%.`,
    advisedHumidity: clampNumber(humidity, min, max),
  };
}
