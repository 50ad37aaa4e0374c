import { StyleSheet, View } from 'react-native';

import { SheetForm } from './sheet-form';
import { SPACING } from '../../constants/theme';
import { useBlockUser } from '../../hooks/use-blocks';
import { useTranslation } from '../../hooks/use-translation';
import { Avatar } from '../ui/avatar';
import { Text } from '../ui/text';

export const BlockForm = ({ author, onDone }) => {
  const { t } = useTranslation();
  const block = useBlockUser();
  return (
    <SheetForm
      message={t('moderation.block.message')}
      error={block.error}
      onCancel={onDone}
      submit={{
        variant: 'danger',
        label: t('moderation.block.confirm'),
        isLoading: block.isPending,
        onPress: () => block.mutate(author.id, { onSuccess: onDone }),
      }}
    >
      <View style={styles.author}>
        <Avatar name={author.displayName} />
        <Text variant="bodyStrong" isVerbatim style={styles.name}>
          {author.displayName}
        </Text>
      </View>
    </SheetForm>
  );
};

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
