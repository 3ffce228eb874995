import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../dev/simulator/definitions';
import { switchController } from '../screens/controllers/controllerActions';
import { renderApp } from '../support/renderApp';

function getTileLabels() {
  return screen
    .getAllByRole('button', { name: /, updated / })
    .map((tile) => tile.props.accessibilityLabel.split(', ')[0]);
}

describe('Multiple controllers', () => {
  it("shows only the second controller's sensors after a switch in the header", async () => {
    await renderApp({ definitions: [MAIN_TENT, SEEDLING_SHELF] });
    expect(getTileLabels()).toContain('Tent RH');

    await switchController('Seedling shelf');

    expect(getTileLabels()).toEqual(['Shelf air', 'Dome RH', 'VPD', 'Seed tray']);
  });
});
