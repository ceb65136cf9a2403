import type { MedicationProfile } from '@/core/catalog/profiles';
import { Badge } from '@/design/Badge';
import { ListRow } from '@/design/List';
import { useProfile } from '@/features/runtime/useProfile';
import { libraryText } from '@/i18n/library';

import { getProfileStyle } from './profileStyle';

interface ProfileRowProps {
  profile: MedicationProfile;
  onPress: () => void;
}

export function ProfileRow({ profile, onPress }: ProfileRowProps) {
  const isCurrent = useProfile().medication?.medicationId === profile.id;
  return (
    <ListRow
      {...getProfileStyle(profile)}
      title={profile.name}
      subtitle={`${libraryText.regimen(profile)} · ${profile.ingredient}`}
      value={isCurrent && <Badge label={libraryText.yours} />}
      onPress={onPress}
    />
  );
}
