import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { GUIDE_SUGGESTIONS } from '../../constants/guide-suggestions';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useTranslation } from '../../hooks/use-translation';
import { CategoryIcon } from '../place/category-icon';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { ListRow } from '../ui/list-row';
import { StateView } from '../ui/state-view';

/** The conversation before its first question: what the guide does, and questions to start with. */
export const GuideWelcome = ({ onAsk }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  const renderSuggestion = ({ name, category }, index) => {
    const question = t(`guide.suggestions.${name}`);
    return (
      <Fragment key={name}>
        {index > 0 && <Divider />}
        <ListRow
          leading={<CategoryIcon category={category} />}
          title={question}
          onPress={() => onAsk(question)}
        />
      </Fragment>
    );
  };

  return (
    <>
      <StateView
        icon="sparkles"
        title={t('guide.welcome.title')}
        message={t('guide.welcome.message')}
        style={styles.introduction}
      />
      {!isOffline && <Card isFlush>{GUIDE_SUGGESTIONS.map(renderSuggestion)}</Card>}
    </>
  );
};

const styles = StyleSheet.create({
  introduction: { padding: SPACING.sm },
});
