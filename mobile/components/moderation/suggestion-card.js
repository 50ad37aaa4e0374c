import { AuthorLine } from './author-line';
import { DecisionButtons } from './decision-buttons';
import { QueueCard } from './queue-card';
import { REASON_CODES } from '../../constants/moderation';
import { useTranslation } from '../../hooks/use-translation';
import { formatPosition } from '../../utils/map/position-text';
import { DuplicateWarning } from '../listing/duplicate-warning';
import { SuggestionHeading } from '../listing/suggestion-heading';
import { MiniMap } from '../map/mini-map';
import { Text } from '../ui/text';

/** @param {{ item: import('../../types/api').components['schemas']['Suggestion'] }} props */
export const SuggestionCard = ({ item: suggestion }) => {
  const { t } = useTranslation();
  return (
    <QueueCard>
      <SuggestionHeading suggestion={suggestion}>
        <Text selectable variant="caption" color="textSecondary">
          {formatPosition(suggestion)}
        </Text>
      </SuggestionHeading>
      <MiniMap place={suggestion} />
      <DuplicateWarning suggestion={suggestion} />
      <AuthorLine author={suggestion.author} createdAt={suggestion.createdAt} />
      <DecisionButtons
        queue="suggestions"
        item={suggestion}
        reasonCodes={REASON_CODES.suggestion}
        rejectMessage={t('moderation.reason.shown')}
      />
    </QueueCard>
  );
};
