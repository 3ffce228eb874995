import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { BrowserPreview } from './preview/BrowserPreview';
import { createBrowserServices } from './preview/createBrowserServices';

if (Platform.OS === 'web') {
  const services = createBrowserServices();
  registerRootComponent(() => (
    <BrowserPreview authenticator={services.authenticator}>
      <App platformServices={services} />
    </BrowserPreview>
  ));
} else {
  const services = createNativeServices();
  registerRootComponent(() => <App platformServices={services} />);
}
