import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectShortfalls } from '@/db/selectors/plan';
import { useTables } from '@/hooks/useDatabase';
import { playHaptic } from '@/services/device/haptics';
import { FORM_MAX_WIDTH } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { TabButton } from '../components/TabButton';

export const TABS = [
  { routeName: 'index', name: 'stock', icon: CircleDot },
  { routeName: 'projects', name: 'projects', icon: Grid3x3 },
  { routeName: 'shopping', name: 'shopping', icon: ShoppingBasket },
  { routeName: 'stats', name: 'stats', icon: ChartLine },
  { routeName: 'settings', name: 'settings', icon: Settings },
] as const;

/** The navigator's screens must be declared in the order of `TABS`. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shortColourCount = useTables((tables) => Object.keys(selectShortfalls(tables)).length);
  // The bar responds first, and the navigator switches screens in a later render.
  const [selection, setSelection] = useState({ state, index: state.index });
  const selectedIndex = selection.state === state ? selection.index : state.index;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => (
          <TabButton
            key={name}
            label={t(`common.tabs.${name}`)}
            icon={icon}
            isSelected={index === selectedIndex}
            badgeCount={name === 'shopping' ? shortColourCount : 0}
            onPress={() => {
              playHaptic('selection');
              setSelection({ state, index });
              navigateToTab(state.routes[index].key);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tabs: { width: '100%', maxWidth: FORM_MAX_WIDTH, flexDirection: 'row' },
}));
