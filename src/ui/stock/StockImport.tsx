import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importStock } from '@/actions/stock';
import type { ColourCount } from '@/core/colourList/types';
import { applyCountMode, type CountMode } from '@/core/stock';
import { selectStockCounts } from '@/db/selectors/stock';
import { selectBrands } from '@/db/selectors/stockEntries';
import { useColourList } from '@/hooks/stock/useColourList';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { pickListFile, type ListFile } from '@/services/pickListFile';

import { ColourListPreview } from '../colourList/ColourListPreview';
import { DefaultBrandField } from '../colourList/DefaultBrandField';
import { ListTextField } from '../colourList/ListTextField';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { closeScreen } from '../navigation';
import { CountModeControl } from './CountModeControl';

function FileRow({ name, onRemove }: { name: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<Icon icon={FileSpreadsheet} />}
        title={name}
        control={<IconButton icon={X} label={t('stockImport.removeFile')} onPress={onRemove} />}
      />
    </RowGroup>
  );
}

function ChooseFileButton({ onPick }: { onPick: (file: ListFile | null) => void }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showFailure = () => showToast({ tone: 'error', message: t('stockImport.fileFailed') });
  return (
    <Button
      variant="secondary"
      isCompact
      icon={FileSpreadsheet}
      label={t('stockImport.chooseFile')}
      onPress={() => pickListFile(files).then(onPick, showFailure)}
    />
  );
}

export function StockImport() {
  const { t } = useTranslation();
  const database = useDatabase();
  const stockCounts = useTables(selectStockCounts);
  const [defaultBrand] = useTables(selectBrands);
  const [brand, setBrand] = useState(defaultBrand);
  const [text, setText] = useState('');
  const [file, setFile] = useState<ListFile | null>(null);
  const [mode, setMode] = useState<CountMode>('add');
  const submitOnce = useSubmitGuard();
  const releaseGuard = useDiscardGuard(text.trim() !== '');
  const parsedList = useColourList(file?.text ?? text, brand);
  const list = file?.isTooLarge ? { ...parsedList, refusal: 'tooLarge' as const } : parsedList;
  const count = list.entries.length;
  const isEmptyFile = file !== null && count === 0 && list.problems.length === 0 && !list.refusal;

  function describeChange(entry: ColourCount): string {
    const before = stockCounts[entry.colour.id] ?? 0;
    return t('stockImport.countChange', {
      before,
      after: applyCountMode(mode, before, entry.count),
    });
  }

  function submitImport() {
    const onUndo = importStock(database, list, mode);
    releaseGuard();
    closeScreen();
    showToast({ message: t('stockImport.imported', { count }), onUndo });
  }

  return (
    <Screen
      header={<Header isModal title={t('stockImport.title')} />}
      footer={
        <Button
          label={count > 0 ? t('stockImport.submit', { count }) : t('stockImport.submitEmpty')}
          disabled={count === 0}
          onPress={() => submitOnce(submitImport)}
        />
      }
    >
      <ColourListPreview list={list} getCaption={describeChange}>
        {file ? (
          <FileRow name={file.name} onRemove={() => setFile(null)} />
        ) : (
          <ListTextField
            label={t('stockImport.text')}
            brand={brand}
            value={text}
            onChange={setText}
            action={<ChooseFileButton onPick={setFile} />}
          />
        )}
        <DefaultBrandField value={brand} onChange={setBrand} />
        {count > 0 && <CountModeControl value={mode} onChange={setMode} />}
        {isEmptyFile && <Banner tone="warning" message={t('stockImport.noRows')} />}
      </ColourListPreview>
    </Screen>
  );
}
