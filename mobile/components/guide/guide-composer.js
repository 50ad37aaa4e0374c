import { Keyboard, StyleSheet, View } from 'react-native';

import { GUIDE_SUGGESTIONS } from '../../constants/guide-suggestions';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useDraft } from '../../hooks/use-draft';
import { useLocationRequest } from '../../hooks/use-location-request';
import { useTranslation } from '../../hooks/use-translation';
import { validateLength } from '../../utils/text';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/input';

const LIMITS = INPUT_LIMITS.GuideQuestion;

export const GuideComposer = ({ isBusy, messages, onAsk }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isGranted, requestLocation } = useLocationRequest();
  const [text = '', setText] = useDraft('guide');
  const canAsk = !isBusy && !isOffline;
  const canSend = canAsk && !validateLength(text, LIMITS, t);
  const getQuestion = ({ name }) => t(`guide.suggestions.${name}`);
  const wasAsked = (suggestion) => messages.some(({ question }) => question === getQuestion(suggestion));
  const suggestions = GUIDE_SUGGESTIONS.filter(
    (suggestion) => suggestion.usesPosition || !wasAsked(suggestion),
  );
  // Before the first message, GuideWelcome lists the suggestions.
  const hasChips = messages.length > 0 && text === '' && !isOffline;

  const sendText = () => {
    if (!canSend) return;
    Keyboard.dismiss();
    onAsk(text.trim());
    setText('');
  };

  return (
    <>
      {hasChips && (
        <HorizontalScroll style={styles.suggestions}>
          {!isGranted && (
            <Chip icon="navigate-outline" label={t('guide.useLocation')} onPress={requestLocation} />
          )}
          {suggestions.map(getQuestion).map((question) => (
            <Chip key={question} label={question} disabled={!canAsk} onPress={() => onAsk(question)} />
          ))}
        </HorizontalScroll>
      )}
      <View style={styles.row}>
        <Input
          aria-label={t('guide.placeholder')}
          placeholder={isOffline ? t('common.offline.title') : t('guide.placeholder')}
          value={text}
          maxLength={LIMITS.maxLength}
          enterKeyHint="send"
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={sendText}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('guide.send')}
          isDisabled={!canSend}
          onPress={sendText}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.sheet },
});
