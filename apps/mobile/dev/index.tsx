import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Lovage } from '@/lovage';
import { standIns } from './stand-ins';

registerRootComponent(() => <Lovage services={standIns} />);
