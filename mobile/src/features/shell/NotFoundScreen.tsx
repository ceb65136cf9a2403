import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/design/EmptyState';
import { Screen } from '@/design/Screen';
import { shellText } from '@/i18n/shell';

export function NotFoundScreen() {
  const { screenTitle, title, message, action } = shellText.notFound;
  return (
    <Screen title={screenTitle}>
      <EmptyState
        icon={SearchX}
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
