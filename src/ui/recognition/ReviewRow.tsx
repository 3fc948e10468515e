import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useFormatters } from '@/hooks/useFormatters';
import type { RecognitionRow } from '@/recognition/review';

import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { CellMapping } from './CellMapping';
import { useRowText } from './useRowText';

export function RowStatus({ row }: { row: RecognitionRow }) {
  const { getRowStatus } = useRowText();
  return (
    <HStack gap="xs">
      {row.isFlagged && <Icon icon={TriangleAlert} size={14} color="warning" />}
      <VStack fill>
        <Text variant="caption" color={row.isFlagged ? 'warning' : undefined}>
          {getRowStatus(row)}
        </Text>
      </VStack>
    </HStack>
  );
}

interface ReviewRowProps {
  draft: ReviewDraft;
  row: RecognitionRow;
  onPress: () => void;
}

export function ReviewRow({ draft, row, onPress }: ReviewRowProps) {
  const { formatNumber } = useFormatters();
  const { getRowTitle } = useRowText();
  return (
    <ListRow
      testID={`${row.kind}-row`}
      leading={<CellMapping draft={draft} cellIndex={row.exampleCellIndex} />}
      title={
        <HStack gap="sm" justify="space-between" wrap>
          <Text testID="row-title" variant="heading">
            {getRowTitle(row)}
          </Text>
          <Text testID="row-count" variant="bodyStrong">
            {formatNumber(row.count)}
          </Text>
        </HStack>
      }
      subtitle={<RowStatus row={row} />}
      onPress={onPress}
    />
  );
}
