import { AccountSection } from '../../components/profile/account-section';
import { LanguageToggle } from '../../components/profile/language-toggle';
import { LinkRow } from '../../components/profile/link-row';
import { MemberOverview } from '../../components/profile/member-overview';
import { Section } from '../../components/profile/section';
import { SignOutRow } from '../../components/profile/sign-out-row';
import { VisitorCard } from '../../components/profile/visitor-card';
import { Screen } from '../../components/ui/screen';
import { useAccountId, useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

export const ProfileScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  const hasExpiredSession = Boolean(useAccountId()) && !user;
  return (
    <Screen title={t('common.tabs.Profile')} isTab isScrollable>
      {user ? <MemberOverview user={user} /> : <VisitorCard />}
      <LanguageToggle />
      <Section>
        {user?.hasAcceptedRules && (
          <LinkRow icon="add-circle-outline" title={t('profile.addPlace')} routeName="AddPlace" />
        )}
        {user?.hasAcceptedRules && (
          <LinkRow icon="location-outline" title={t('claim.suggestions.title')} routeName="MySuggestions" />
        )}
        <LinkRow icon="help-circle-outline" title={t('help.title')} routeName="Help" />
        <LinkRow icon="people-outline" title={t('account.rules.title')} routeName="Rules" />
        <LinkRow icon="information-circle-outline" title={t('profile.about.title')} routeName="About" />
      </Section>
      {user && <AccountSection user={user} />}
      {hasExpiredSession && (
        <Section>
          <SignOutRow />
        </Section>
      )}
    </Screen>
  );
};
