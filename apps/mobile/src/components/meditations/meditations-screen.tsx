import { localize } from '@lovage/content';
import { meditations, type Meditation } from '@lovage/content/wellness';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { durationText } from '@/i18n/phrases';
import { useLanguage } from '@/i18n/use-language';
import { minutesOf } from '@/lib/meditations/timeline';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { Tile } from '../ui/tile';
import { MeditationNotes } from './meditation-notes';
import { pictureOf } from './meditation-picture';

export function MeditationsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('meditations.title')}>
      <ScrollBody>
        <Text tone="muted">{t('meditations.intro')}</Text>
        <View>
          {meditations.map((meditation) => (
            <MeditationRow key={meditation.id} meditation={meditation} />
          ))}
        </View>
        <MeditationNotes />
      </ScrollBody>
    </Screen>
  );
}

function MeditationRow({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, tint } = pictureOf(meditation);

  return (
    <Row
      leading={
        <Tile tint={tint} size={48}>
          <Icon icon={icon} size={22} />
        </Tile>
      }
      title={localize(meditation.title, language)}
      detail={t('meditations.detail', {
        duration: durationText(t, minutesOf(meditation)),
        summary: localize(meditation.summary, language),
      })}
      onPress={() => router.navigate(`/meditations/${meditation.id}`)}
    />
  );
}
