import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardSheet } from './discard-sheet';
import { SPACING } from '../../constants/theme';
import { useOutboxItemState } from '../../hooks/use-outbox';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { ProgressBar } from '../photo/progress-bar';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const ICONS = {
  draft: { name: 'create-outline', color: 'textSecondary' },
  sending: { name: 'cloud-upload-outline', color: 'primaryText' },
  offline: { name: 'time-outline', color: 'star' },
  retrying: { name: 'time-outline', color: 'star' },
  refused: { name: 'alert-circle-outline', color: 'errorText' },
};

/** The state of one unsent review. It opens the composer. */
export const OutboxCard = ({ item, showsPlace }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { state, progressById = {} } = useOutboxItemState(item);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const fractions = Object.values(progressById);

  return (
    <Card isFlush testID="outbox-card" style={styles.card}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('ReviewComposer', { placeId: item.place.id })}
      >
        <Icon size={24} {...ICONS[state]} />
        <View aria-live="polite" style={styles.texts}>
          <Text variant="detailStrong">{t(`review.outbox.title.${state}`)}</Text>
          {showsPlace && <Text variant="detail">{getName(item.place, language)}</Text>}
          <Text variant="detail" color={state === 'refused' ? 'errorText' : 'textSecondary'}>
            {item.refusalMessage ?? t(`review.outbox.message.${state}`)}
          </Text>
          {fractions.length > 0 && (
            <ProgressBar
              fraction={fractions.reduce((sum, fraction) => sum + fraction) / fractions.length}
              style={styles.progress}
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color="textSecondary"
        label={t('review.discard.open')}
        isDisabled={state === 'sending'}
        onPress={() => setIsDiscarding(true)}
      />
      <DiscardSheet itemId={item.id} isVisible={isDiscarding} onClose={() => setIsDiscarding(false)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  progress: { marginTop: SPACING.sm },
});
