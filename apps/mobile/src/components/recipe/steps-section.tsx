import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Step } from '@/lib/recipes/steps';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function StepsSection({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('recipe.steps')}>
      {steps.map(({ number, text, lines }) => (
        <StepRow
          key={number}
          number={number}
          text={text}
          amounts={lines.map((line) => line.phrase).join(' · ')}
        />
      ))}
    </Section>
  );
}

const StepRow = memo(function StepRow({
  number,
  text,
  amounts,
}: {
  number: number;
  text: string;
  amounts: string;
}): ReactNode {
  return (
    <View accessible className="flex-row gap-2 py-2">
      <Text variant="strong" className="min-w-5">
        {number}
      </Text>
      <View className="flex-1 gap-1">
        <Text>{text}</Text>
        {amounts !== '' && (
          <Text variant="small" tone="muted">
            {amounts}
          </Text>
        )}
      </View>
    </View>
  );
});
