import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { useTranslation } from '../../hooks/use-translation';

export const SearchField = ({ value, onChangeText, placeholder, ...props }) => {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      leading={<Icon name="search" color="textSecondary" style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  icon: { marginLeft: 14 },
});
