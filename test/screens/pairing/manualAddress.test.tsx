import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { enterText, pressButton } from '../../support/userActions';
import { enterAddress, getLoginRequests, submitPairForm } from './pairingActions';

describe('the address form', () => {
  it.each([
    ['192.168.1.50', undefined, 'http://192.168.1.50/api/login'],
    [' GrowBox.Local ', ' 65535 ', 'http://growbox.local:65535/api/login'],
    ['growbox', '1', 'http://growbox:1/api/login'],
    ['192.168.1.50:8080', undefined, 'http://192.168.1.50:8080/api/login'],
    ['http://192.168.1.50:8080/status?page=2', undefined, 'http://192.168.1.50:8080/api/login'],
    ['https://garden.example.net', undefined, 'https://garden.example.net/api/login'],
    ['https://garden.example.net:8443', '9443', 'https://garden.example.net:9443/api/login'],
  ])('logs in for host %j and port %j at %s', async (host, port, expectedUrl) => {
    const app = await renderApp({ isPaired: false });

    await enterAddress(host, port);
    await submitPairForm();

    expect(getLoginRequests(app).map(({ url }) => url)).toEqual([expectedUrl]);
  });

  it.each([
    ['', '80', /Enter an IP address/],
    ['999.1.1.1', '80', /four numbers/],
    ['192.168.001.010', '80', /leading zeros/],
    ['admin@192.168.1.50', '80', /Leave out the @/],
    ['growbox', '0', /1 to 65535/],
    ['growbox', '65536', /1 to 65535/],
    ['growbox', '8e1', /1 to 65535/],
    ['growbox', '', /1 to 65535/],
    ['growbox:99999', undefined, /1 to 65535/],
  ])('stays open with an error for host %j and port %j', async (host, port, expectedMessage) => {
    await renderApp({ isPaired: false });

    await enterAddress(host, port);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('never shows two different ports', async () => {
    await renderApp({ isPaired: false });
    await pressButton('Enter address manually');

    await enterText('Host', 'growbox:8080');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8080');

    await enterText('Port', '81');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('growbox');
  });

  it('keeps the typed host after going back from Pair', async () => {
    await renderApp({ isPaired: false });
    await enterAddress('192.168.1.99');

    await pressButton('Back');

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('192.168.1.99');
  });
});

describe('plain HTTP to an internet address', () => {
  async function submitPasswordTo(host: string, password?: string) {
    const app = await renderApp({ isPaired: false });
    app.network.attach({ host, port: 80 }, app.simulator);
    await enterAddress(host);
    await submitPairForm(password);
    return app;
  }

  it.each(['203.0.113.7', 'garden.example.net'])('recommends a VPN before sending to %s', async (host) => {
    const app = await submitPasswordTo(host);

    expect(screen.getByText(/We recommend a VPN/)).toBeOnTheScreen();
    expect(app.network.requestLog).toEqual([]);
  });

  it('pairs after the confirmation', async () => {
    await submitPasswordTo('garden.example.net');

    await pressButton('Send anyway');

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('asks again after a cancellation', async () => {
    const app = await submitPasswordTo('garden.example.net');

    await pressButton('Cancel');
    await pressButton('Pair');

    expect(screen.getByRole('button', { name: 'Send anyway' })).toBeOnTheScreen();
    expect(app.network.requestLog).toEqual([]);
  });

  it('does not ask again after a wrong password', async () => {
    await submitPasswordTo('garden.example.net', 'incorrect');
    await pressButton('Send anyway');

    await submitPairForm();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });
});
