import { INJECTION_SITES, type InjectionSite } from '@/core/records/shot';
import { Banner } from '@/design/Banner';
import { ListCard, SwitchRow } from '@/design/List';
import { Screen } from '@/design/Screen';
import { updateProfile } from '@/features/profile/updateProfile';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { siteNames } from '@/i18n/names';
import { settingsText } from '@/i18n/settings';

const text = settingsText.sites;

export function SitesScreen() {
  const context = useAppContext();
  const { excludedSites } = useProfile();

  function setSiteExcluded(site: InjectionSite, isExcluded: boolean): void {
    if (isExcluded && excludedSites.length === INJECTION_SITES.length - 1) {
      return context.showToast({ message: text.keepOne, tone: 'info' });
    }
    runAction(context, () =>
      updateProfile(context, (profile) => ({
        ...profile,
        excludedSites: INJECTION_SITES.filter((candidate) =>
          candidate === site ? isExcluded : profile.excludedSites.includes(candidate),
        ),
      })),
    );
  }

  return (
    <Screen title={text.title}>
      <Banner message={text.intro} />
      <ListCard>
        {INJECTION_SITES.map((site) => (
          <SwitchRow
            key={site}
            title={text.skip(siteNames[site])}
            isOn={excludedSites.includes(site)}
            onChange={(isExcluded) => setSiteExcluded(site, isExcluded)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
