import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuideTurn } from './guide-turn';
import { QuestionBubble } from './question-bubble';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { ContentMenu } from '../moderation/content-menu';
import { PlaceRow } from '../place/place-row';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** @param {{ message: import('../../types/api').components['schemas']['GuideMessage'] }} props */
export const GuideExchange = memo(({ message }) => {
  const { t } = useTranslation();
  const hasPlaces = message.places.length > 0;
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={message.question} />
      <GuideTurn>
        <Text testID="guide-answer">{message.answer}</Text>
        {!hasPlaces && (
          <Text variant="detail" color="textSecondary">
            {t('guide.noResultsHint')}
          </Text>
        )}
      </GuideTurn>
      {hasPlaces && (
        <View style={styles.cards}>
          {message.places.map((place) => (
            <Card key={place.id} isFlush>
              <PlaceRow place={place} style={styles.placeRow} />
            </Card>
          ))}
          <View style={styles.footer}>
            <Icon name="shield-checkmark-outline" size={15} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {t('guide.groundingNote')}
            </Text>
            <ContentMenu targetType="guide_answer" targetId={message.id} style={styles.menu} />
          </View>
        </View>
      )}
    </View>
  );
});
GuideExchange.displayName = 'GuideExchange';

const styles = StyleSheet.create({
  exchange: { gap: SPACING.lg },
  cards: { gap: SPACING.sm },
  placeRow: { paddingLeft: SPACING.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -SPACING.sm },
  note: { flex: 1 },
  menu: { marginRight: -SPACING.sm },
});
