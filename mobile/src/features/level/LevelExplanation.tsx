import FileText from 'lucide-react-native/icons/file-text';

import { CATALOG, findCatalogMedication, type Ingredient } from '@/core/catalog/catalog';
import { resolveLabel } from '@/core/labels';
import { KINETICS } from '@/core/medicationLevel';
import { AppText } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ListCard, ListRow } from '@/design/List';
import { SectionHeader } from '@/design/SectionHeader';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { levelText } from '@/i18n/level';

const HOURS_PER_DAY = 24;

const { explanation, sources } = levelText;

function formatDuration(hours: number): string {
  return hours < HOURS_PER_DAY ? explanation.hours(hours) : explanation.days(hours / HOURS_PER_DAY);
}

/** Lists the label of each approved injection of `ingredient`. */
function LabelSources({ ingredient }: { ingredient: Ingredient }) {
  const context = useAppContext();
  const labels = CATALOG.filter(
    (medication) => medication.ingredient === ingredient && medication.form === 'injection',
  ).flatMap(({ id, name }) => {
    const url = resolveLabel(id, null)?.source?.url;
    return url ? { name, url } : [];
  });
  return (
    <ListCard>
      {labels.map(({ name, url }) => (
        <ListRow
          key={name}
          icon={FileText}
          title={sources.label(name)}
          subtitle={sources.section}
          onPress={() =>
            runAction(context, () => context.systemLinks.openUrl(url), sources.openFailed)
          }
        />
      ))}
    </ListCard>
  );
}

export function LevelExplanation(props: { ingredient: Ingredient; medicationId: string }) {
  const { ingredient, medicationId } = props;
  const { peakHours, halfLifeHours } = KINETICS[ingredient];
  const paragraphs = [
    ...explanation.paragraphs(ingredient, formatDuration(peakHours), formatDuration(halfLifeHours)),
    ...(findCatalogMedication(medicationId)?.hasLabel ? [] : [explanation.compounded]),
  ];
  return (
    <>
      <SectionHeader title={explanation.title} />
      <Card>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
      <SectionHeader title={sources.title} />
      <LabelSources ingredient={ingredient} />
    </>
  );
}
