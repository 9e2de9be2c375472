import type { Tint } from '@lovage/content';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Headphones from 'lucide-react-native/icons/headphones';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logNames, logRoutes } from '@/lib/logs/routes';
import { logLooks } from '../logs/log-looks';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { TabScreen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Tile } from '../ui/tile';

const otherAreas = [
  { name: 'labs', icon: FlaskConical, tint: 'sky' },
  { name: 'journal', icon: NotebookPen, tint: 'sand' },
  { name: 'workouts', icon: Dumbbell, tint: 'clay' },
  { name: 'meditations', icon: Headphones, tint: 'sage' },
] as const;

export function TrackScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('common.tabs.track')}>
      <ScrollBody>
        <View>
          {logNames.map((log) => (
            <AreaRow
              key={log}
              title={t(`logs.${log}.title`)}
              href={logRoutes[log]}
              look={logLooks[log]}
            />
          ))}
        </View>
        <Section title={t('track.more')}>
          {otherAreas.map(({ name, ...look }) => (
            <AreaRow
              key={name}
              title={t(`${name}.title`)}
              href={`/${name}`}
              look={look}
            />
          ))}
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}

interface AreaRowProps {
  title: string;
  href: string;
  look: { icon: LucideIcon; tint: Tint };
}

function AreaRow({ title, href, look }: AreaRowProps): ReactNode {
  return (
    <Row
      title={title}
      leading={
        <Tile tint={look.tint} size={40}>
          <Icon icon={look.icon} />
        </Tile>
      }
      onPress={() => router.navigate(href)}
    />
  );
}
