import CheckCheck from 'lucide-react-native/icons/check-check';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';

import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import type { ToolState } from '@/hooks/viewer/useToolState';
import { playHaptic } from '@/services/device/haptics';

import { HStack } from '../components/Stack';
import { TabButton } from '../components/TabButton';

const TOOLS = [
  ['boards', Grid2x2],
  ['original', Image],
  ['highlight', Highlighter],
  ['mark', CheckCheck],
  ['edit', Pencil],
  ['replace', Replace],
] as const;

export function Toolbar({ tools }: { tools: ToolState }) {
  const { t } = useTranslation();
  const [selectedTool, selectTool] = useOptimisticValue(tools.tool, tools.selectTool);
  return (
    <HStack role="tablist">
      {TOOLS.map(([tool, icon]) => (
        <TabButton
          key={tool}
          label={t(`viewer.tools.${tool}`)}
          icon={icon}
          isSelected={tool === selectedTool}
          onPress={() => {
            playHaptic('selection');
            selectTool(tool);
          }}
        />
      ))}
    </HStack>
  );
}
