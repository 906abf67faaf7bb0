import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Input, type InputProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const LONGEST_QUERY = 100;

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        placeholder={props.label}
        role="searchbox"
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={LONGEST_QUERY}
        className="pl-10 pr-11"
        {...props}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search-outline" tone="quiet" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
