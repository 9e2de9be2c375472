import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';

export function NoLabResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FlaskConical}
      {...t('labs.empty', { returnObjects: true })}
    />
  );
}
