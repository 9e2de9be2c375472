import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScrollBody } from './scroll-body';

/** For a link or reminder whose record, recipe or session doesn't exist. */
export function GoneScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={SearchX}
          title={t('common.gone.title')}
          message={t('common.gone.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
