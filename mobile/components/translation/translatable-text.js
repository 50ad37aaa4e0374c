import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { usePostTranslation } from '../../hooks/use-post-translation';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const ICON_SIZE = 16;

/**
 * The text of a review, a question or an answer, with a Translate button if it is in the other language.
 * It holds a button, so it must not be inside a Touchable.
 */
export const TranslatableText = ({ sourceType, source, ...textProps }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { canTranslate, translatedText, isTranslating, hasFailed, showTranslation, showOriginal } =
    usePostTranslation(sourceType, source);
  const isTranslated = translatedText !== undefined;
  const idleLabel = isTranslated ? t('translation.showOriginal') : t('translation.translate');

  return (
    <View>
      <Text isVerbatim {...textProps}>
        {translatedText ?? source.text}
      </Text>
      {canTranslate && (
        <View style={styles.controls}>
          <Touchable
            disabled={isTranslating}
            aria-busy={isTranslating}
            style={styles.button}
            onPress={isTranslated ? showOriginal : showTranslation}
          >
            {isTranslating ? (
              <ActivityIndicator size="small" color={colors.primaryText} style={styles.spinner} />
            ) : (
              <Icon name="language" size={ICON_SIZE} color="primaryText" />
            )}
            <Text variant="detailStrong" color="primaryText">
              {isTranslating ? t('translation.translating') : idleLabel}
            </Text>
          </Touchable>
          {isTranslated && (
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {t('translation.machineNote')}
            </Text>
          )}
          {hasFailed && (
            <Text variant="caption" color="errorText" role="alert" style={styles.note}>
              {t('translation.unavailable')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins take back the spare height of the touch target.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  note: { flex: 1 },
});
