import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLabResults } from '@/hooks/labs/use-lab-results';
import type { LabResult } from '@/lib/labs/lab-result';
import { earlierTests } from '@/lib/labs/series';
import { Chip } from '../ui/chip';

interface EarlierTestsProps {
  typed: string;
  onPick(latest: LabResult): void;
}

export function EarlierTests({ typed, onPick }: EarlierTestsProps): ReactNode {
  const offered = earlierTests(useLabResults(), typed);
  if (offered.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {offered.map((latest) => (
        <Chip
          key={latest.id}
          label={latest.unit ? `${latest.test} · ${latest.unit}` : latest.test}
          onPress={() => onPick(latest)}
        />
      ))}
    </View>
  );
}
