import { sumBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LIST_MEGABYTES, MAX_LIST_ROW_COUNT } from '@/core/colourList/limits';
import type { ColourCount, ColourList, LineProblem } from '@/core/colourList/types';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { useFormatters } from '@/hooks/useFormatters';

import { ColourRow } from '../colours/ColourRow';
import { Badge } from '../components/Badge';
import { Banner } from '../components/Banner';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { Text } from '../components/Text';
import { CountColumn } from '../stock/CountColumn';

const MAX_QUOTED_LENGTH = 60;

function truncateQuote(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function ProblemRow({ lineNumber, text, cause, value }: LineProblem) {
  const { t } = useTranslation();
  return (
    <ListRow
      testID="list-problem"
      leading={<Icon icon={TriangleAlert} color="warning" />}
      title={
        <Text variant="label">
          {t('stockImport.line', { lineNumber, text: truncateQuote(text) })}
        </Text>
      }
      subtitle={t(`stockImport.problems.${cause}`, {
        value: truncateQuote(value),
        max: MAX_BEAD_COUNT,
      })}
    />
  );
}

interface ColourListPreviewProps {
  list: ColourList;
  /** Returns the text below an entry's count. */
  getCaption?: (entry: ColourCount) => string;
}

/** What was read from a list and what was not. `children` are the inputs above it. */
export function ColourListPreview({
  list,
  getCaption,
  children,
}: PropsWithChildren<ColourListPreviewProps>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { entries, newColours, problems, refusal } = list;
  const limits = { megabytes: MAX_LIST_MEGABYTES, rows: MAX_LIST_ROW_COUNT };

  const sections = [
    createSectionRows({
      key: 'problems',
      title: t('stockImport.problemCount', { count: problems.length }),
      items: problems,
      renderItem: (problem) => <ProblemRow {...problem} />,
    }),
    createSectionRows({
      key: 'entries',
      title: t('common.colourCount', { count: entries.length }),
      trailing: t('common.beadCount', { count: sumBy(entries, ({ count }) => count) }),
      items: entries,
      renderItem: (entry) => (
        <ColourRow
          testID="list-entry"
          colour={entry.colour}
          codeSuffix={
            newColours.includes(entry.colour) && <Badge label={t('stockImport.newColour')} />
          }
          trailing={<CountColumn value={formatNumber(entry.count)} caption={getCaption?.(entry)} />}
        />
      ),
    }),
  ];

  return (
    <SectionedList
      header={
        <>
          {children}
          {refusal && (
            <Banner tone="error" message={t(`stockImport.refusals.${refusal}`, limits)} />
          )}
        </>
      }
      sections={sections}
    />
  );
}
