import ExternalLink from 'lucide-react-native/icons/external-link';

import { ListRow } from '@/design/List';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { labelText } from '@/i18n/library';

interface LinkRowProps {
  title: string;
  subtitle: string;
  url: string;
}

/** Opens a cited source in the phone's browser. */
export function LinkRow({ title, subtitle, url }: LinkRowProps) {
  const context = useAppContext();
  return (
    <ListRow
      icon={ExternalLink}
      accent="slate"
      title={title}
      subtitle={subtitle}
      onPress={() =>
        runAction(context, () => context.systemLinks.openUrl(url), labelText.linkFailed)
      }
    />
  );
}
