import { AccountGate } from '../../components/account/account-gate';
import { OwnPostList } from '../../components/profile/own-post-list';
import { Screen } from '../../components/ui/screen';
import { UnderlineTabs } from '../../components/ui/underline-tabs';
import { useTranslation } from '../../hooks/use-translation';

const POST_TYPES = ['reviews', 'questions', 'answers'];

export const ActivityScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const postType = POST_TYPES.find((type) => type === route.params?.postType) ?? POST_TYPES[0];
  return (
    <Screen title={t('profile.activity.title')}>
      <AccountGate>
        <UnderlineTabs
          options={POST_TYPES.map((type) => ({ value: type, label: t(`profile.activity.${type}.tab`) }))}
          value={postType}
          onChange={(type) => navigation.setParams({ postType: type })}
        />
        <OwnPostList key={postType} postType={postType} />
      </AccountGate>
    </Screen>
  );
};
