import { roundTo } from '../number';
import { calculateVpd } from '../vpd';
import { combineHistories } from './combineHistories';
import { createHistory, type History } from './history';

/** Returns air VPD, rounded like the live value. `faultCount` is that of both sources. */
export function calculateVpdHistory(temperature: History, humidity: History): History {
  const series = combineHistories(temperature, humidity, (temperatureC, humidityPercent) =>
    roundTo(calculateVpd(temperatureC, humidityPercent), 2),
  );
  return {
    ...createHistory(series, 'VPD', temperature.range),
    faultCount: temperature.faultCount + humidity.faultCount,
  };
}
