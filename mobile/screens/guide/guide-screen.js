import { StyleSheet } from 'react-native';

import { GuideComposer } from '../../components/guide/guide-composer';
import { GuideConversation } from '../../components/guide/guide-conversation';
import { GuideLimit } from '../../components/guide/guide-limit';
import { GuideSkeleton } from '../../components/guide/guide-skeleton';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useAskGuide, useGuideHistory } from '../../hooks/use-guide';
import { useTranslation } from '../../hooks/use-translation';

export const GuideScreen = () => {
  const { t } = useTranslation();
  const query = useGuideHistory();
  const ask = useAskGuide();
  const history = query.data;

  const renderFooter = () =>
    history.remainingCount > 0 ? (
      <GuideComposer isBusy={ask.isPending} messages={history.messages} onAsk={ask.mutate} />
    ) : (
      <GuideLimit />
    );
  const remaining = history?.remainingCount > 0 && (
    <Text variant="detail" color="textSecondary" align="right" style={styles.remaining}>
      {t('guide.remaining', { count: history.remainingCount })}
    </Text>
  );

  return (
    <Screen title={t('guide.title')} trailing={remaining} footer={history && renderFooter()}>
      <QueryView query={query} skeleton={<GuideSkeleton />} offline={{ message: t('guide.offlineMessage') }}>
        {({ messages }) => <GuideConversation messages={messages} ask={ask} />}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  remaining: { maxWidth: '60%' },
});
