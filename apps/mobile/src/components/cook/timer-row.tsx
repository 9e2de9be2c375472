import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/hooks/use-clock';
import { recipeTitle } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import {
  isRunning,
  secondsLeft,
  type CookTimer,
} from '@/lib/recipes/cook-timer';
import { formatCountdown } from '@/lib/time/countdown';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Tile } from '../ui/tile';

/** A timer that belongs to a step other than the one on screen. */
export function TimerRow({
  timer,
  onPress,
}: {
  timer: CookTimer;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const time = formatCountdown(useClock((now) => secondsLeft(timer, now)));

  return (
    <Row
      title={t(isRunning(timer) ? 'cook.timer.running' : 'cook.timer.paused', {
        step: timer.step,
        time,
      })}
      detail={recipeTitle(t, timer.recipeId, language)}
      leading={
        <Tile tint="sand">
          <Icon icon={Timer} />
        </Tile>
      }
      onPress={onPress}
    />
  );
}
