import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';

import { ListRow } from '@/design/List';
import { redFlagText } from '@/i18n/redFlags';

export function RedFlagsRow() {
  return (
    <ListRow
      icon={Siren}
      accent="rose"
      title={redFlagText.title}
      subtitle={redFlagText.linkHint}
      onPress={() => router.push('/red-flags')}
    />
  );
}
