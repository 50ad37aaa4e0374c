import { RuleList } from '../../components/account/rule-list';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../hooks/use-translation';

export const RulesScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.rules.title')} isScrollable>
      <Text color="textSecondary">{t('account.rules.introduction')}</Text>
      <RuleList />
      <Notice
        icon="flag-outline"
        title={t('account.rules.enforcement.title')}
        message={t('account.rules.enforcement.message')}
      />
    </Screen>
  );
};
