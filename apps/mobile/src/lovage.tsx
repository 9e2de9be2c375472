import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './hooks/use-services';
import type { Services } from './services/services';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app. It can't tell whether its services come from a phone or from stand-ins. */
export function Lovage({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
