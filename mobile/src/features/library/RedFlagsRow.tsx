import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';

import { ListRow } from '@/design/List';
import { learnText } from '@/i18n/learn';

export function RedFlagsRow() {
  return (
    <ListRow
      icon={Siren}
      accent="rose"
      title={learnText.redFlags.title}
      subtitle={learnText.redFlags.message}
      onPress={() => router.navigate('/red-flags')}
    />
  );
}
