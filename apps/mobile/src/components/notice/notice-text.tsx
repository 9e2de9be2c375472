import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function NoticeText(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Text>{t('notice.purpose')}</Text>
      <Text>{t('notice.evidence')}</Text>
      <Section title={t('notice.askFirst')}>
        {Object.values(t('notice.groups', { returnObjects: true })).map(
          (group) => (
            <View key={group} className="border-b border-divider py-3">
              <Text>{group}</Text>
            </View>
          ),
        )}
      </Section>
    </>
  );
}
