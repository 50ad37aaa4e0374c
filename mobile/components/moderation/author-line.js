import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SuspendForm } from './suspend-form';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { getAuthorName, joinDetails } from '../../utils/names';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/icon-button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Who sent an item and when, with the button that suspends that account. */
export const AuthorLine = ({ author, detail, createdAt }) => {
  const { t, language } = useTranslation();
  const [isSuspending, setIsSuspending] = useState(false);
  const close = () => setIsSuspending(false);

  return (
    <View style={styles.line}>
      <Avatar name={author?.displayName} size={36} />
      <View style={styles.texts}>
        <Text variant="detailStrong" isVerbatim={Boolean(author)}>
          {getAuthorName(author, t)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(detail, formatRelativeTime(createdAt, language))}
        </Text>
      </View>
      {author && (
        <IconButton
          icon="ban-outline"
          size={18}
          color="textSecondary"
          label={t('moderation.menu.suspend')}
          style={styles.suspend}
          onPress={() => setIsSuspending(true)}
        />
      )}
      <Sheet isVisible={isSuspending} title={t('moderation.suspend.title')} onClose={close}>
        <SuspendForm author={author} onDone={close} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  suspend: { marginRight: -SPACING.md, marginVertical: -SPACING.xs },
});
