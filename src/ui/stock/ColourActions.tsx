import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCustomColour } from '@/actions/customColours';
import { updateStockItem } from '@/actions/stock';
import type { Colour } from '@/core/colour';
import { selectStockItemLookup } from '@/db/selectors/stock';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { requestConfirmation } from '@/providers/confirmations';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { IconButton } from '../components/IconButton';
import { MenuSheet } from '../components/MenuSheet';
import { closeScreen } from '../navigation';

/** The header buttons of Colour detail. Only a custom colour can be edited or deleted. */
export function ColourActions({ colour }: { colour: Colour }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const favourite = useTables((tables) => selectStockItemLookup(tables)(colour.id).favourite);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { code } = colour;

  function toggleFavourite() {
    playHaptic('selection');
    updateStockItem(database, colour.id, { favourite: !favourite });
  }

  function deleteColour() {
    const result = deleteCustomColour(database, colour);
    if ('undo' in result) {
      closeScreen();
      showToast({ message: t('stock.deletion.done', { code }), onUndo: result.undo });
      return;
    }
    const projectLines = result.blockingProjects.map(({ title }) => `• ${title}`);
    void requestConfirmation({
      title: t('stock.deletion.refusedTitle', { code }),
      message: [t('stock.deletion.refusedMessage'), ...projectLines].join('\n'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  return (
    <>
      <IconButton
        icon={Star}
        isFilled={favourite}
        label={t(favourite ? 'stock.detail.removeFavourite' : 'stock.detail.addFavourite')}
        onPress={toggleFavourite}
      />
      {!colour.builtIn && (
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={`${colour.brand} ${code}`}
          items={[
            {
              label: t('stock.form.editTitle'),
              icon: Pencil,
              onPress: () => router.push(`/colour/${colour.id}/edit`),
            },
            {
              label: t('stock.deletion.action'),
              icon: Trash,
              isDestructive: true,
              onPress: deleteColour,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
