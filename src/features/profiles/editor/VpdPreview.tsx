import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { getImpliedVpds, VPD_INPUT_FIELDS } from '../../../domain/profiles/impliedVpd';
import type { ProfileValues } from '../../../domain/profiles/profileValues';
import { useFormatter } from '../../../state/ControllerScope';
import { SENSOR_APPEARANCE } from '../../../ui/appearance';
import { Notice } from '../../../ui/Notice';

const POSITION_TEXTS = { low: ', below your range', inRange: ', in range', high: ', above your range' };

/** The VPD that the temperature and humidity targets imply, compared with the VPD range. */
export function VpdPreview({ control }: { control: Control<ProfileValues> }): ReactElement {
  const formatter = useFormatter();
  const impliedVpds = getImpliedVpds(useWatch({ control, name: VPD_INPUT_FIELDS }), formatter);
  const isOutOfRange = impliedVpds.some(({ position }) => position === 'low' || position === 'high');
  const lines = impliedVpds.map(({ period, vpd, position }) => {
    const value = formatter.formatValueWithUnit({ type: 'VPD', unit: 'kPa' }, vpd);
    return `${period}: ${value}${position ? POSITION_TEXTS[position] : ''}`;
  });
  return (
    <Notice
      tone={isOutOfRange ? 'warning' : 'info'}
      icon={isOutOfRange ? undefined : SENSOR_APPEARANCE.VPD.icon}
      title="VPD at these targets"
      message={lines.join('\n')}
    />
  );
}
