import { ActionRow } from '../../components/moderation/action-row';
import { ClaimCard } from '../../components/moderation/claim-card';
import { CorrectionCard } from '../../components/moderation/correction-card';
import { HiddenContentCard } from '../../components/moderation/hidden-content-card';
import { PendingReviewCard } from '../../components/moderation/pending-review-card';
import { RemovalCard } from '../../components/moderation/removal-card';
import { ReportCard } from '../../components/moderation/report-card';
import { SuggestionCard } from '../../components/moderation/suggestion-card';
import { SuspensionCard } from '../../components/moderation/suspension-card';
import { CountBadge } from '../../components/ui/count-badge';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { SkeletonPosts } from '../../components/ui/skeleton-posts';
import { MODERATION_LISTS } from '../../constants/moderation';
import { useModerationList, useQueueCounts } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';

const ITEM_COMPONENTS = {
  claims: ClaimCard,
  reviews: PendingReviewCard,
  reports: ReportCard,
  suggestions: SuggestionCard,
  corrections: CorrectionCard,
  hidden: HiddenContentCard,
  removals: RemovalCard,
  suspensions: SuspensionCard,
  actions: ActionRow,
};

/** Shows the entry `route.params.list` of MODERATION_LISTS. */
export const ModerationListScreen = ({ route }) => {
  const { list } = route.params;
  const { t } = useTranslation();
  const query = useModerationList(list);
  const count = useQueueCounts().data?.[list];
  const { icon, isQueue } = MODERATION_LISTS[list];
  const Item = ITEM_COMPONENTS[list];

  // The key stops FlashList from handing one item's mutation state to the next.
  const renderItem = ({ item }) => <Item key={item.id} item={item} />;
  return (
    <Screen title={t(`moderation.list.${list}.title`)} trailing={<CountBadge count={count} />}>
      <QueryList
        skeleton={<SkeletonPosts />}
        query={query}
        renderItem={renderItem}
        empty={{
          icon: isQueue ? 'checkmark-done' : icon,
          title: t(isQueue ? 'moderation.allDone' : 'moderation.nothingHere'),
          message: t(`moderation.list.${list}.empty`),
        }}
      />
    </Screen>
  );
};
