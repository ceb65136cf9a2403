import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { Fragment } from 'react';

import { MEDICATION_PROFILES, TREATMENT_AIMS } from '@/core/catalog/profiles';
import { Button } from '@/design/Button';
import { ListCard } from '@/design/List';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { libraryText } from '@/i18n/library';

import { Footnote } from './Footnote';
import { ProfileRow } from './ProfileRow';
import { useLabelRefresh } from './useLabelRefresh';

export function LibraryScreen() {
  useLabelRefresh();
  return (
    <Screen
      title={libraryText.title}
      footer={
        <Button
          variant="secondary"
          icon={Columns2}
          label={libraryText.compare.open}
          onPress={() => router.navigate('/library/compare')}
        />
      }
    >
      {TREATMENT_AIMS.map((aim) => (
        <Fragment key={aim}>
          <SectionHeader title={libraryText.aimNames[aim]} />
          <ListCard>
            {MEDICATION_PROFILES.filter((profile) => profile.aim === aim).map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                onPress={() => router.navigate(`/library/${profile.id}`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <Footnote text={libraryText.intro} />
    </Screen>
  );
}
