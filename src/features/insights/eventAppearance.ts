import CloudFog from 'lucide-react-native/icons/cloud-fog';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { EventKind } from '../../domain/insights/event';
import { SENSOR_APPEARANCE, type Appearance } from '../../ui/appearance';

interface EventAppearance extends Appearance {
  title: string;
  /** Names the event as a consequence of another one, after "Also". */
  phrase: string;
}

const { Temperature, Humidity, VPD, CO2, SoilMoisture, Light } = SENSOR_APPEARANCE;

export const EVENT_APPEARANCE: Record<EventKind, EventAppearance> = {
  tooWarm: { ...Temperature, title: 'Too warm', phrase: 'too warm' },
  tooCold: { ...Temperature, title: 'Too cold', phrase: 'too cold' },
  tooHumid: { ...Humidity, title: 'Too humid', phrase: 'too humid' },
  tooDry: { ...Humidity, title: 'Air too dry', phrase: 'dry air' },
  vpdHigh: { ...VPD, title: 'VPD too high', phrase: 'high VPD' },
  vpdLow: { ...VPD, title: 'VPD too low', phrase: 'low VPD' },
  co2High: { ...CO2, title: 'CO₂ too high', phrase: 'high CO₂' },
  co2Low: { ...CO2, title: 'CO₂ too low', phrase: 'low CO₂' },
  soilWet: { ...SoilMoisture, title: 'Soil too wet', phrase: 'wet soil' },
  soilDry: { ...SoilMoisture, title: 'Soil too dry', phrase: 'dry soil' },
  lightLeak: { ...Light, title: 'Light in the dark period', phrase: 'light in the dark period' },
  darkness: { ...Light, icon: LightbulbOff, title: 'Dark during light hours', phrase: 'no light' },
  condensation: { ...Humidity, icon: CloudFog, title: 'Condensation risk', phrase: 'condensation risk' },
  powerCut: { icon: ZapOff, color: 'danger', title: 'Possible power cut', phrase: 'a possible power cut' },
};
