import { Screen } from '@/design/Screen';
import { TextCard } from '@/design/TextCard';
import { privacyDocument, termsDocument, type LegalDocument } from '@/i18n/legal';

function DocumentScreen({ title, sections }: LegalDocument) {
  return (
    <Screen title={title}>
      {sections.map((section) => (
        <TextCard key={section.heading} {...section} />
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <DocumentScreen {...privacyDocument} />;
}

export function TermsScreen() {
  return <DocumentScreen {...termsDocument} />;
}
