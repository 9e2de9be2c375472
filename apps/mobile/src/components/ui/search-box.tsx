import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { longestQuery } from '@/lib/search/search';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchBoxProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="mx-5 flex-row items-center rounded-control bg-fill pl-4">
      <Icon icon={Search} color="muted" />
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={longestQuery}
        className="min-w-0 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('recipes.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
