import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Lovage } from '@/lovage';
import { createNativeServices } from '@/services/services-native';

void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => <Lovage services={services} />);
