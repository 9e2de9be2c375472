import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Lovage } from '@/lovage';
import { createNativeServices } from '@/services/services-native';
import { reloadInNewTimeZone } from '@/services/time-zone-native';

void preventAutoHideAsync();

const services = createNativeServices();

/** A new install has no snapshot yet, and a phone restored from a backup can have an old one. */
async function blankWidgetsUntilAccepted(): Promise<void> {
  if (!services.secrets.get('noticeAccepted')) await services.widgets.clear();
}

void blankWidgetsUntilAccepted();
reloadInNewTimeZone(services.device);

registerRootComponent(() => <Lovage services={services} />);
