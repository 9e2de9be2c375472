import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { FilterProps } from './filter-chips';

export function NoRecipes({
  filters,
  onChange,
  inOtherPhases,
}: FilterProps & { inOtherPhases: number }): ReactNode {
  const { t } = useTranslation();

  if (inOtherPhases > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('recipes.none.inThisPhase')}
        message={t('recipes.none.otherPhases', { count: inOtherPhases })}
      >
        <Button
          size="small"
          label={t('recipes.none.showAllPhases')}
          onPress={() => onChange({ phase: null })}
        />
      </EmptyState>
    );
  }

  const hint =
    filters.onlyFavorites && filters.query === '' ? 'favorites' : 'message';
  return (
    <EmptyState
      icon={SearchX}
      title={t('recipes.none.title')}
      message={t(`recipes.none.${hint}`)}
    />
  );
}
