import { sumBy } from 'es-toolkit';
import Package from 'lucide-react-native/icons/package';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordPurchase } from '@/actions/shopping';
import { groupByBrand } from '@/core/colour';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { roundUpToBags } from '@/core/packaging';
import { selectPurchaseItems, type ShoppingItem } from '@/db/selectors/shopping';
import { useDatabase } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { Bead } from '../colours/Bead';
import { Button } from '../components/Button';
import { CountField } from '../components/CountField';
import { createOptionalIntegerSchema } from '../components/fieldSchemas';
import { Header } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { Text } from '../components/Text';
import { closeScreen } from '../navigation';
import { ColourTitle } from '../stock/ColourTitle';
import { NothingMissing } from './NothingMissing';

interface PurchaseLine extends ShoppingItem {
  text: string;
  /** 0 if `text` is empty or invalid. */
  boughtCount: number;
  error: string | undefined;
}

function PurchaseNote({ neededCount, boughtCount, bagSize, projects, error }: PurchaseLine) {
  const { t } = useTranslation();
  if (error)
    return (
      <Text variant="secondary" color="error" role="alert">
        {error}
      </Text>
    );
  const remaining = neededCount - boughtCount;
  if (projects.length > 0 && remaining > 0) {
    return (
      <Text variant="secondary" color="warning">
        {t('shopping.purchase.remaining', { remaining })}
      </Text>
    );
  }
  const isWholeBags = boughtCount > 0 && boughtCount % bagSize === 0;
  const notes = [
    projects.length > 0
      ? t('plan.similar.needed', { needed: neededCount })
      : t('shopping.runningLow'),
    isWholeBags && t('shopping.bagCount', { count: boughtCount / bagSize }),
  ];
  return <Text variant="secondary">{notes.filter(Boolean).join(' · ')}</Text>;
}

function PurchaseRow({
  line,
  onChangeText,
}: {
  line: PurchaseLine;
  onChangeText: (text: string) => void;
}) {
  const { t } = useTranslation();
  const { colour } = line;
  return (
    <ListRow
      leading={<Bead colour={colour} />}
      title={<ColourTitle colour={colour} />}
      subtitle={<PurchaseNote {...line} />}
      control={
        <CountField
          // A recycled row must not keep the focus of another colour's field.
          key={colour.id}
          label={t('shopping.purchase.field', { colour: `${colour.brand} ${colour.code}` })}
          value={line.text}
          onChangeText={onChangeText}
        />
      }
    />
  );
}

/** Asks for the counts really bought, and adds them to the stock. */
export function PurchaseForm() {
  const { t } = useTranslation();
  const database = useDatabase();
  // Fixed when the screen opens, so that a sync cannot move the fields while the user types.
  const [items] = useState(() => selectPurchaseItems(database.getTables()));
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  const submitOnce = useSubmitGuard();
  const releaseGuard = useDiscardGuard(Object.keys(editedTexts).length > 0);
  const countSchema = useMemo(() => createOptionalIntegerSchema(t, 0, MAX_BEAD_COUNT), [t]);

  const lines = items.map((item): PurchaseLine => {
    const text = editedTexts[item.colour.id] ?? String(item.neededCount);
    const { data, error } = countSchema.safeParse(text);
    return { ...item, text, boughtCount: data ?? 0, error: error?.issues[0].message };
  });
  const count = sumBy(lines, (line) => line.boughtCount);

  function roundUpCounts() {
    playHaptic('selection');
    setEditedTexts(
      Object.fromEntries(
        lines.map(({ colour, boughtCount, bagSize }) => [
          colour.id,
          String(roundUpToBags(boughtCount, bagSize)),
        ]),
      ),
    );
  }

  function submitPurchase() {
    const codes = lines
      .filter((line) => line.error)
      .map(({ colour }) => colour.code)
      .join(', ');
    if (codes)
      return showToast({ tone: 'error', message: t('shopping.purchase.invalid', { codes }) });
    submitOnce(() => {
      const onUndo = recordPurchase(
        database,
        Object.fromEntries(lines.map(({ colour, boughtCount }) => [colour.id, boughtCount])),
      );
      releaseGuard();
      closeScreen();
      showToast({ message: t('shopping.purchase.done', { count }), onUndo });
    });
  }

  const sections = groupByBrand(lines).map(([brand, brandLines]) =>
    createSectionRows({
      key: brand,
      title: brand,
      items: brandLines,
      renderItem: (line) => (
        <PurchaseRow
          line={line}
          onChangeText={(text) => setEditedTexts({ ...editedTexts, [line.colour.id]: text })}
        />
      ),
    }),
  );

  return (
    <Screen
      header={<Header isModal title={t('shopping.purchase.title')} />}
      footer={
        items.length > 0 && (
          <Button
            label={t('shopping.purchase.submit', { count })}
            disabled={count === 0}
            onPress={submitPurchase}
          />
        )
      }
    >
      <SectionedList
        header={
          items.length > 0 && (
            <Button
              variant="secondary"
              icon={Package}
              label={t('shopping.purchase.roundUp')}
              onPress={roundUpCounts}
            />
          )
        }
        sections={sections}
        emptyState={<NothingMissing />}
      />
    </Screen>
  );
}
